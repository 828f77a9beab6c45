import { STAND_IN_CODE, type StandIn } from '../../standIn';
import type { Target } from './apiClient';
import {
  startRealServer,
  type RealServer,
  type RealServerOptions,
} from './realServer';
import { SCRIPTED_SERVER } from './serverProcess';

export function standInTarget({ url }: StandIn): Target {
  return { url, codeSentBy: (_email, ask) => ask().then(() => STAND_IN_CODE) };
}

/** The real server with the scripted scorer. */
export function startScripted(
  options?: RealServerOptions,
): Promise<RealServer> {
  return startRealServer({ script: SCRIPTED_SERVER, ...options });
}

/** What `toMatchObject` takes for an error reply. */
export function refusal(status: number, code: string, mentions = ''): object {
  return {
    status,
    body: { error: { code, message: expect.stringContaining(mentions) } },
  };
}
