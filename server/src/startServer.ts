import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { Eraser } from './accounts/eraser';
import { BUILT } from './builtPaths';
import { createBackend } from './createBackend';
import { openEmbedded } from './db/embedded';
import { openPostgres } from './db/postgres';
import { openDiskStore } from './files/diskStore';
import { openS3Store } from './files/s3Store';
import { startHousekeeping } from './housekeeping';
import { createHttpServer } from './http/createHttpServer';
import { LooseFiles } from './photos/looseFiles';
import { ScoreQueue } from './scores/scoreQueue';
import { Scores } from './scores/scores';
import { ScoreThread } from './scores/scoreThread';
import { ScoreWorker } from './scores/scoreWorker';
import type { Settings } from './settings';

export interface RunningServer {
  /** Absent for a worker, which serves nothing. */
  url?: string;
  stop(): Promise<void>;
}

export async function startServer(settings: Settings): Promise<RunningServer> {
  const { DATA_DIR, DATABASE_URL, ROLE, SCORE_TIMEOUT_SECONDS } = settings;
  await mkdir(DATA_DIR, { recursive: true, mode: 0o700 });
  const database = DATABASE_URL
    ? openPostgres(DATABASE_URL)
    : await openEmbedded(join(DATA_DIR, 'database'));
  const { queries } = database;
  const queue = new ScoreQueue(database, SCORE_TIMEOUT_SECONDS);
  await database.migrate(BUILT.migrations, () => queue.start());

  const store = await (settings.s3
    ? openS3Store(settings.s3, SCORE_TIMEOUT_SECONDS)
    : openDiskStore(join(DATA_DIR, 'photos')));
  const files = new LooseFiles(queries, store);
  if (!DATABASE_URL) await files.abandonUploads();
  const eraser = new Eraser(database);
  const stopHousekeeping = startHousekeeping(database, files, eraser);

  const thread = new ScoreThread(BUILT.scoreThread, SCORE_TIMEOUT_SECONDS);
  const worker = new ScoreWorker(queries, store, queue, thread);
  if (ROLE !== 'api') worker.start();

  async function stopWork(): Promise<void> {
    await Promise.all([worker.stop(), stopHousekeeping()]);
    await queue.stop();
    await database.close();
  }
  if (ROLE === 'worker') return { stop: stopWork };

  const scores = new Scores(queries, queue, () => worker.wake());
  const http = createHttpServer(
    await createBackend(settings, database, files, scores, eraser),
    {
      webRoot: BUILT.web,
      corsOrigins: settings.CORS_ORIGINS,
      trustedProxies: settings.TRUSTED_PROXIES,
    },
  );
  return {
    url: await http.listen({ host: settings.HOST, port: settings.PORT }),
    async stop() {
      await http.close();
      await stopWork();
    },
  };
}
