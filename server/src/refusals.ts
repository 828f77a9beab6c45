const REFUSALS = {
  invalid_request: [400, 'The request is not valid.'],
  invalid_address: [400, 'That address is not valid.'],
  wrong_code: [400, 'That code is not right. Check it and try again.'],
  unreadable_image: [400, 'The photo is damaged and cannot be read.'],
  unauthorized: [401, 'Sign in again.'],
  not_found: [404, 'There is no such endpoint.'],
  photo_not_found: [404, 'There is no such photo.'],
  attempt_not_found: [404, 'There is no record of that attempt.'],
  score_not_found: [404, 'There is no such score.'],
  request_timeout: [408, 'The request took too long to arrive.'],
  revision_conflict: [409, 'The record has changed. Fetch it again.'],
  attempt_deleted: [410, 'That attempt has been deleted.'],
  photo_deleted: [410, 'That photo, or its attempt, has been deleted.'],
  too_large: [413, 'The request is too large.'],
  too_many_pixels: [413, 'The photo has too many pixels.'],
  quota_exceeded: [413, "This account's photo storage is full."],
  unsupported_type: [
    415,
    'Send application/json, or multipart/form-data for a photo.',
  ],
  rate_limited: [429, 'Too many requests. Try again later.'],
  server_error: [500, 'Something went wrong on the server. Try again.'],
  mail_unavailable: [503, 'The code could not be e-mailed. Try again.'],
  disk_full: [507, 'The server has no room left. Try again later.'],
} as const;

export type RefusalCode = keyof typeof REFUSALS;

/** An error whose code and message are meant for the client. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: RefusalCode,
    message: string = REFUSALS[code][1],
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
    this.status = REFUSALS[code][0];
  }
}
