import { RealServer } from './support/realServer';

let server: RealServer;

beforeAll(async () => {
  server = await RealServer.prepare({ embedded: true });
});
afterAll(() => server.close());

test.each([
  ['PORT', 'eighty', 'PORT: '],
  ['ROLE', 'api', 'need DATABASE_URL'],
  ['SIGNING_SECRET', 'hunter2', 'SIGNING_SECRET: '],
  ['DATABASE_URL', 'mysql://me:hunter2@127.0.0.1/db', 'DATABASE_URL: '],
  ['SMTP_URL', 'hunter2', 'SMTP_URL: '],
  ['S3_SECRET_ACCESS_KEY', 'hunter2', 'S3_BUCKET: '],
  ['QUOTA_MB', '0', 'QUOTA_MB: '],
])(
  'a faulty %s stops the start, and its value is not printed',
  async (name, value, cause) => {
    const started = server.spawn({ [name]: value });
    await expect(started.ready()).rejects.toThrow(cause);
    expect(await started.end('SIGTERM')).toBe(1);
    expect(started.output).not.toContain('hunter2');
  },
);
