import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { eventually } from './eventually';
import { startMailbox, type Mailbox } from './mailbox';
import { REAL_SERVER, ServerProcess, type Env } from './serverProcess';
import {
  embeddedStorage,
  HAS_SERVICES,
  serviceStorage,
  type Row,
  type Storage,
} from './storage';

export interface RealServerOptions {
  env?: Env;
  /** Sends codes through a local SMTP server, in place of printing them. */
  smtp?: boolean;
  /** The server's entry file, if not this checkout's build. */
  script?: string;
  /** Keeps to one embedded process even where PostgreSQL and S3 are at hand. */
  embedded?: boolean;
}

/**
 * The built server on empty storage: one embedded process, or, under
 * scripts/withServices.sh, two API processes and a worker on PostgreSQL and S3.
 */
export class RealServer {
  processes: ServerProcess[] = [];
  private readonly started: ServerProcess[] = [];
  private turn = 0;

  private constructor(
    private readonly options: RealServerOptions,
    readonly dataDir: string,
    readonly storage: Storage,
    readonly mailbox: Mailbox | undefined,
  ) {}

  /** Makes the storage and starts no process. */
  static async prepare(options: RealServerOptions = {}): Promise<RealServer> {
    const dataDir = mkdtempSync(join(tmpdir(), 'daykeep-test-'));
    const onServices = HAS_SERVICES && !options.embedded;
    return new RealServer(
      options,
      dataDir,
      onServices ? await serviceStorage() : embeddedStorage(dataDir),
      options.smtp ? await startMailbox() : undefined,
    );
  }

  /** Takes turns among the API processes. */
  get url(): string {
    const urls = this.processes.flatMap(({ url }) => url ?? []);
    return urls[this.turn++ % urls.length]!;
  }

  get output(): string {
    return this.started.map(({ output }) => output).join('');
  }

  private get isEmbedded(): boolean {
    return !this.storage.env.DATABASE_URL;
  }

  spawn(env: Env = {}): ServerProcess {
    const { script = REAL_SERVER } = this.options;
    const server = new ServerProcess(script, {
      DATA_DIR: this.dataDir,
      CODES_PER_CLIENT_PER_HOUR: '1000000',
      ...(this.mailbox && { SMTP_URL: this.mailbox.url }),
      ...this.storage.env,
      ...this.options.env,
      ...env,
    });
    this.started.push(server);
    return server;
  }

  async start(env: Env = {}): Promise<void> {
    const roles = this.isEmbedded ? ['all'] : ['api', 'api', 'worker'];
    this.processes = roles.map(ROLE => this.spawn({ ROLE, ...env }));
    await Promise.all(this.processes.map(server => server.ready()));
  }

  /** Resolves to the exit codes. */
  stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<unknown[]> {
    return Promise.all(this.started.map(server => server.end(signal)));
  }

  /** Also clears the dead process's lock, which a start would wait out. */
  async kill(): Promise<void> {
    await this.stop('SIGKILL');
    rmSync(join(this.dataDir, 'database.lock'), {
      recursive: true,
      force: true,
    });
  }

  async close(): Promise<void> {
    await this.kill();
    await this.mailbox?.close();
    rmSync(this.dataDir, { recursive: true, force: true });
  }

  /** The codes sent to an address so far. */
  codesFor(email: string): string[] {
    const texts = this.mailbox
      ? this.mailbox.messages
          .filter(({ to }) => to.includes(email))
          .map(({ source }) => source.split('code is ')[1]!)
      : this.output.split(`Sign-in code for ${email}: `).slice(1);
    return texts.flatMap(text => /^\d{6}/.exec(text) ?? []);
  }

  /** Runs `ask`, and resolves to the code that it makes the server send. */
  async codeSentBy(
    email: string,
    ask: () => Promise<unknown>,
  ): Promise<string> {
    const earlier = this.codesFor(email);
    await ask();
    // The same digits can come twice, and printed codes are listed by process,
    // so the new code is the one where the two lists first differ.
    return eventually(() =>
      this.codesFor(email).find((code, place) => code !== earlier[place]),
    ).catch(() => {
      const lastMail = JSON.stringify(this.mailbox?.messages.at(-1));
      throw new Error(
        `No code for ${email} after [${earlier}]. Last mail: ${lastMail}\n${this.output}`,
      );
    });
  }

  photoFiles(): string[] {
    const { photoFolder } = this.storage;
    return existsSync(photoFolder) ? readdirSync(photoFolder) : [];
  }

  /** The embedded database has one user at a time, so that server restarts. */
  async sql(statements: string): Promise<Row[]> {
    if (!this.isEmbedded) return this.storage.sql(statements);
    await this.stop();
    const rows = await this.storage.sql(statements);
    await this.start();
    return rows;
  }
}

/** Needs a current build: `npm run build`. */
export async function startRealServer(
  options?: RealServerOptions,
): Promise<RealServer> {
  const server = await RealServer.prepare(options);
  try {
    await server.start();
  } catch (error) {
    await server.close();
    throw error;
  }
  return server;
}
