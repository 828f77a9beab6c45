import PgBoss from 'pg-boss';
import { runSql, type Database, type Queries, type Rows } from '../db/database';
import { logFault } from '../faultLog';

const QUEUE = 'score';

export interface ScoreJob {
  id: string;
  /** How often it was begun before, by workers that failed or died. */
  retryCount: number;
}

const within = (tx: Queries): PgBoss.Db => ({
  executeSql: (text, values) => runSql(tx, text, values),
});

/** A job holds only its id, and is added in the same transaction as its score. */
export class ScoreQueue {
  private readonly boss: PgBoss;
  private isFailing = false;

  constructor(
    private readonly database: Database,
    private readonly timeoutSeconds: number,
  ) {
    this.boss = new PgBoss({
      db: {
        executeSql: (text, values) =>
          values
            ? runSql(database.queries, text, values)
            : database.runScript(text),
      },
      schedule: false,
      // pg-boss's maintenance hands the job of a dead worker to another worker.
      maintenanceIntervalSeconds: Math.ceil(timeoutSeconds / 4),
    });
    this.boss.on('error', error => logFault('Score queue', error));
  }

  async start(): Promise<void> {
    await this.boss.start();
    await this.boss.createQueue(QUEUE);
  }

  /** The more jobs an account has waiting, the further back its next one goes. */
  async add(tx: Queries, id: string, alreadyWaiting: number): Promise<void> {
    await this.boss.send(
      QUEUE,
      {},
      {
        id,
        db: within(tx),
        priority: -alreadyWaiting,
        expireInSeconds: this.timeoutSeconds,
        // The worker decides when to give up, as it must also fail the score.
        retryLimit: 1_000_000,
        retryDelay: 1,
        retentionDays: 3650,
      },
    );
  }

  async remove(tx: Queries, ids: string[]): Promise<void> {
    if (ids.length > 0) {
      await this.boss.deleteJob(QUEUE, ids, { db: within(tx) });
    }
  }

  async take(): Promise<ScoreJob | undefined> {
    const db: PgBoss.Db = {
      executeSql: (text, values) => this.runFetch(text, values),
    };
    const [job] = await this.boss.fetch(QUEUE, { includeMetadata: true, db });
    return job;
  }

  async handBack(id: string): Promise<void> {
    await this.boss.fail(QUEUE, id);
  }

  stop(): Promise<void> {
    return this.boss.stop({ graceful: false });
  }

  /** pg-boss hides the errors of a fetch, so the first of each outage is logged here. */
  private async runFetch(text: string, values: unknown[]): Promise<Rows> {
    try {
      const result = await runSql(this.database.queries, text, values);
      this.isFailing = false;
      return result;
    } catch (error) {
      if (!this.isFailing) logFault('Fetching a score job', error);
      this.isFailing = true;
      throw error;
    }
  }
}
