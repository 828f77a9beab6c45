import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { playScenario } from './replay/playScenario';
import { parseScenarios, unknownTaskNotices } from './replay/scenarioFormat';

async function replay(file: string | undefined): Promise<void> {
  if (!file) throw new Error('Usage: npm run -s replay -- FILE');
  // npm runs scripts from the package's root; the path is relative to where the user is.
  const bytes = await readFile(resolve(process.env.INIT_CWD ?? '.', file));

  for (const scenario of parseScenarios(new TextDecoder().decode(bytes))) {
    const { states, failures } = await playScenario(scenario);
    console.log(JSON.stringify({ name: scenario.name, states }));
    for (const notice of unknownTaskNotices(scenario)) console.error(notice);
    for (const failure of failures) {
      console.error(failure);
      process.exitCode = 1;
    }
  }
}

replay(process.argv[2]).catch((error: Error) => {
  console.error(`Cannot replay: ${error.message}`);
  process.exitCode = 2;
});
