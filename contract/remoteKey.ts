/**
 * A photo's name on the server. Both sides derive it, so a repeated upload is
 * one photo, and a phone that lost the reply can still delete it.
 */
export function remoteKeyFor(attemptId: string, takenAt: Date): string {
  return `${attemptId}_${takenAt.getTime()}`;
}
