import { Accounts } from './accounts/accounts';
import { mailedCodes, printedCodes } from './accounts/codeDelivery';
import { CodeLimits } from './accounts/codeLimits';
import type { Eraser } from './accounts/eraser';
import { keyedHashWith, storedSecret } from './accounts/secret';
import { Sessions } from './accounts/sessions';
import { SignInCodes } from './accounts/signInCodes';
import type { Backend } from './backend';
import type { Database } from './db/database';
import type { LooseFiles } from './photos/looseFiles';
import { Photos } from './photos/photos';
import { Records } from './records/records';
import type { Scores } from './scores/scores';
import type { Settings } from './settings';

export async function createBackend(
  settings: Settings,
  database: Database,
  files: LooseFiles,
  scores: Scores,
  eraser: Eraser,
): Promise<Backend> {
  const { queries } = database;
  const hash = keyedHashWith(
    settings.SIGNING_SECRET ?? (await storedSecret(settings.DATA_DIR)),
  );
  const delivery = settings.SMTP_URL
    ? mailedCodes(settings.SMTP_URL, settings.MAIL_FROM)
    : printedCodes;
  const limits = new CodeLimits(
    queries,
    hash,
    settings.CODES_PER_CLIENT_PER_HOUR,
  );
  const codes = new SignInCodes(queries, hash, limits, delivery);
  const sessions = new Sessions(queries, hash);
  const photos = new Photos(queries, files, scores, {
    megabytes: settings.QUOTA_MB,
    photos: settings.QUOTA_PHOTOS,
  });
  const records = new Records(queries, photos);
  const accounts = new Accounts(queries, codes, sessions, photos, eraser);
  return {
    health: () => ({
      time: new Date().toISOString(),
      codeDelivery: delivery.kind,
    }),
    sendCode: (email, clientAddress) => codes.send(email, clientAddress),
    verifyCode: (email, code) => accounts.signIn(email, code),
    refresh: token => sessions.refresh(token),
    signOut: token => sessions.close(token),
    authenticate: token => sessions.authenticate(token),
    changeAccount: (user, changes) => accounts.change(user, changes),
    deleteAccount: user => accounts.delete(user),
    async savePhoto(user, upload) {
      database.checkRoomForUpload();
      await photos.save(user.id, upload);
    },
    readPhoto: (user, remoteKey) => photos.read(user.id, remoteKey),
    deletePhoto: (user, remoteKey) => photos.deleteOne(user.id, remoteKey),
    listAttempts: user => records.list(user.id),
    readRecord: (user, id) => records.read(user.id, id),
    async saveRecord(user, id, request) {
      database.checkRoomForUpload();
      await records.save(user.id, id, request);
    },
    deleteAttempt: (user, id, baseRevision) =>
      records.delete(user.id, id, baseRevision),
    checkBaseline: (user, request) => scores.checkBaseline(user.id, request),
    requestScore: (user, request) => scores.request(user.id, request),
    readScore: (user, id) => scores.read(user.id, id),
  };
}
