import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createContext, runInContext } from 'node:vm';
import { compileEagerly } from '../../scripts/build/compileEagerly';

const folder = mkdtempSync(join(tmpdir(), 'daykeep-parts-'));
afterAll(() => rmSync(folder, { recursive: true }));

test("the page's scripts, run in order, define every module once and then start", async () => {
  const modules = Array.from({ length: 20 }, (_, id) => id);
  const bundle = [
    'var calls = [], __d = id => calls.push(id), __r = () => calls.push("start");',
    ...modules.map(id => `__d(${id});`),
    '__r();',
  ];
  writeFileSync(join(folder, 'index-abc.js'), bundle.join('\n'));
  const page = join(folder, 'index.html');
  writeFileSync(page, '<script src="/index-abc.js" defer></script>');

  await compileEagerly(folder);

  const scripts = [...readFileSync(page, 'utf8').matchAll(/src="(.*?)"/g)];
  const browser = createContext();
  for (const [, path] of scripts)
    runInContext(readFileSync(join(folder, path), 'utf8'), browser);
  expect(scripts.length).toBeGreaterThan(2);
  expect([...browser.calls]).toEqual([...modules, 'start']);
});
