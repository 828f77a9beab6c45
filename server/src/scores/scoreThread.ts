import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { ScoreResult, ScoreTask } from './threadMessages';

/** Runs the scorer in its own thread, which starts on first use and after a crash. */
export class ScoreThread {
  private worker?: Worker;

  constructor(
    private readonly script: string,
    private readonly timeoutSeconds: number,
  ) {}

  async score(task: ScoreTask): Promise<ScoreResult> {
    const worker = (this.worker ??= this.spawn());
    const settled = new AbortController();
    const { signal } = settled;
    const timer = setTimeout(
      () => worker.terminate(),
      this.timeoutSeconds * 1000,
    );
    try {
      worker.postMessage(task);
      const [result] = await Promise.race([
        once(worker, 'message', { signal }),
        once(worker, 'exit', { signal }).then(() => {
          throw new Error('The scoring thread stopped, or ran out of time.');
        }),
      ]);
      return result;
    } catch (error) {
      await this.stop();
      throw error;
    } finally {
      clearTimeout(timer);
      settled.abort();
    }
  }

  async stop(): Promise<void> {
    await this.worker?.terminate();
  }

  private spawn(): Worker {
    return (
      new Worker(this.script)
        // `score` handles errors during a task. Without this listener, an error
        // between tasks would end the server.
        .on('error', () => {})
        .on('exit', () => (this.worker = undefined))
    );
  }
}
