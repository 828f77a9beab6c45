import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

const MISSING = [
  'list.toSorted()',
  'Object.groupBy(list, String)',
  'Map.groupBy(list, String)',
  'Iterator.from(list)',
  'map.values().map(String)',
  'map.keys().toArray()',
  'text.matchAll(/a/g).find(Boolean)',
];
const PRESENT = [
  '[...map.values()].map(String)',
  'Object.values(record).map(String)',
  '[...list].sort()',
];

test('the linter refuses what Hermes lacks, and only that', () => {
  const lines = [...MISSING, ...PRESENT];
  const output = execFileSync(
    process.execPath,
    [
      join(require.resolve('eslint/package.json'), '../bin/eslint.js'),
      ...['--stdin', '--stdin-filename', 'src/example.ts', '--format', 'json'],
      // As warnings, so that ESLint exits with 0.
      ...['--rule', 'no-restricted-syntax: warn'],
    ],
    { cwd: join(__dirname, '..'), input: lines.join(';\n'), encoding: 'utf8' },
  );
  const [{ messages }] = JSON.parse(output);
  expect(
    (messages as { ruleId: string; line: number }[])
      .filter(({ ruleId }) => ruleId === 'no-restricted-syntax')
      .map(({ line }) => lines[line - 1]),
  ).toEqual(MISSING);
});
