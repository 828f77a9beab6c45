import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildIfStale } from '../../scripts/build/buildIfStale';

const folder = mkdtempSync(join(tmpdir(), 'daykeep-build-'));
const [source, outputDir] = [join(folder, 'source'), join(folder, 'out')];

beforeAll(() => jest.spyOn(console, 'error').mockImplementation());
afterAll(() => rmSync(folder, { recursive: true }));

test('builds once for each content and setting, and a failure keeps the last output', async () => {
  const build = jest.fn(async (draft: string) =>
    writeFileSync(join(draft, 'result'), readFileSync(source)),
  );
  async function buildsAfter(
    content: string,
    settings?: string,
  ): Promise<number> {
    writeFileSync(source, content);
    const step = { outputDir, inputs: [source], settings, build };
    await Promise.all([buildIfStale(step), buildIfStale(step)]);
    return build.mock.calls.length;
  }
  expect(await buildsAfter('one')).toBe(1);
  expect(await buildsAfter('one')).toBe(1);
  expect(await buildsAfter('two')).toBe(2);
  expect(await buildsAfter('two', 'changed')).toBe(3);
  rmSync(outputDir, { recursive: true });
  expect(await buildsAfter('two', 'changed')).toBe(4);

  build.mockRejectedValueOnce(new Error('broken'));
  await expect(buildIfStale({ outputDir, inputs: [], build })).rejects.toThrow(
    'broken',
  );
  expect(readFileSync(join(outputDir, 'result'), 'utf8')).toBe('two');
});
