import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { CACHE, DIST } from '../../../scripts/build/paths';
import { eventually } from './eventually';

export type Env = Record<string, string>;

export const REAL_SERVER = join(DIST, 'server/main.js');
export const SCRIPTED_SERVER = join(CACHE, 'scripted-server/main.js');

/** The setting that makes a server run a script from this folder first. */
export const preloading = (script: string): Env => ({
  NODE_OPTIONS: `--require ${JSON.stringify(join(__dirname, script))}`,
});

export class ServerProcess {
  output = '';
  private readonly child;
  private readonly closed: Promise<unknown[]>;
  private ended = false;

  /** Only `env` is passed on, so that no real database or mail server is used. */
  constructor(script: string, env: Env) {
    this.child = spawn(process.execPath, [script], {
      env: { PORT: '0', ...env } as unknown as NodeJS.ProcessEnv,
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    for (const stream of [this.child.stdout, this.child.stderr]) {
      stream.on('data', text => (this.output += text));
    }
    this.closed = once(this.child, 'close').finally(() => (this.ended = true));
  }

  get pid(): number {
    return this.child.pid!;
  }

  /** Absent for a worker. */
  get url(): string | undefined {
    return /Daykeep is running at (\S+)\n/.exec(this.output)?.[1];
  }

  async ready(): Promise<void> {
    await eventually(() => {
      if (this.ended) throw new Error(`The server ended:\n${this.output}`);
      return /Daykeep is .*\n/.test(this.output);
    });
  }

  async exitCode(): Promise<unknown> {
    return (await this.closed)[0];
  }

  /** Resolves to the exit code. */
  end(signal: NodeJS.Signals): Promise<unknown> {
    this.child.kill(signal);
    return this.exitCode();
  }
}
