import { spawnSync } from 'node:child_process';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { playScenario } from '../../scripts/replay/playScenario';
import { parseScenarios } from '../../scripts/replay/scenarioFormat';

const files = readdirSync(__dirname).filter(name => name.endsWith('.json'));

describe.each(files)('%s', file => {
  const scenarios = parseScenarios(readFileSync(join(__dirname, file), 'utf8'));
  test.each(scenarios)(
    '$name',
    async scenario => {
      const { states, failures } = await playScenario(scenario);
      expect(failures).toEqual([]);
      expect(states).toHaveLength(scenario.steps.length);
    },
    60_000,
  );
});

describe('npm run replay', () => {
  const folder = mkdtempSync(join(tmpdir(), 'replay-'));
  afterAll(() => rmSync(folder, { recursive: true }));

  function replay(...steps: object[]) {
    const start = {
      at: '2027-01-11T08:00:00Z',
      zone: 'UTC',
      do: 'start',
      mode: 'soft',
    };
    const file = join(folder, 'case.json');
    writeFileSync(
      file,
      `\uFEFF${JSON.stringify([{ name: 'one', steps: steps.map(step => ({ ...start, ...step })) }])}`,
    );
    return spawnSync('npm', ['run', '-s', 'replay', '--', file], {
      encoding: 'utf8',
    });
  }

  test('prints one line a scenario, and nothing else', () => {
    const { status, stdout } = replay({ expect: { days: 'o' } });
    expect(status).toBe(0);
    expect(JSON.parse(stdout)).toMatchObject({
      name: 'one',
      states: [{ date: '2027-01-11' }],
    });
  });

  test('exits 1 and names the step whose expectation fails', () => {
    const { status, stderr } = replay({ expect: { streak: 3 } });
    expect(status).toBe(1);
    expect(stderr).toMatch(/step 1 .*streak is 0, expected 3/);
  });

  test('reads its words in any letter case', () => {
    const { status, stderr } = replay(
      { do: 'Start ', mode: 'SOFT' },
      { do: 'PHOTO' },
      { do: 'toggle', task: ' Workout' },
      { do: 'deletephoto', expect: { done: ['workout'] } },
    );
    expect([status, stderr]).toEqual([0, '']);
  });

  test('goes on past a task that no mode has, and says so', () => {
    const { status, stderr } = replay(
      {},
      { do: 'toggle', task: 'water', expect: { done: [] } },
    );
    expect(status).toBe(0);
    expect(stderr).toMatch(/step 2: "water" changes nothing.*water_3000ml/);
  });

  test('names what is wrong with a file', () => {
    const { status, stdout, stderr } = replay({ zone: 'Mars/Olympus' });
    expect([status, stdout]).toEqual([2, '']);
    expect(stderr).toMatch(/IANA zone[\s\S]*steps\[0\]\.zone/);
  });
});
