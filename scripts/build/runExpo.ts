import { spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { ROOT } from './paths';

export type Env = Record<string, string | undefined>;

/** Resolves to the exit status. `env` is added to this process's. */
export async function runExpo(
  args: string[],
  stdio: StdioOptions,
  env: Env,
): Promise<number> {
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...args],
    {
      cwd: ROOT,
      stdio,
      env: { ...process.env, EXPO_NO_TELEMETRY: '1', ...env },
    },
  );
  const [status] = await once(expo, 'exit');
  return status ?? 1;
}
