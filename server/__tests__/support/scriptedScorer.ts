// Takes the scorer's place in the thread, and obeys what a photo's tail says.
import { existsSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { answerTasks } from '../../src/scores/answerTasks';
import { FIXED_SCORE } from '../../standIn/fixedScore';
import type { PhotoScript } from './photoFiles';

function scriptOf(image: Uint8Array): PhotoScript {
  return JSON.parse(Buffer.from(image).toString().split('SCRIPT')[1] ?? '{}');
}

answerTasks(
  Promise.resolve({
    async analyse(image) {
      const { label, waitFor, crashUntil, fault, invalid } = scriptOf(image);
      if (label) console.log(`analysing ${label}.`);
      while (waitFor && !existsSync(waitFor)) await sleep(20);
      if (crashUntil && !existsSync(crashUntil)) process.exit(1);
      if (fault) return { ok: false, reason: fault };
      return {
        ok: true,
        analysis: Uint8Array.of(invalid ? 101 : FIXED_SCORE.high),
      };
    },
    compare(baseline, [high]) {
      if (baseline.length !== 1) throw new Error('Not an analysis.');
      return { ...FIXED_SCORE, high: high! };
    },
  }),
);
