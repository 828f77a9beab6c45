import type { Job, Outcome } from './job';

/** Each lane has its own slots, so that a hung upload holds up no delete or other score. */
const SLOTS: Record<Job['lane'], number> = {
  account: 1,
  upload: 2,
  score: 2,
  delete: 2,
  restore: 3,
};

const BACKOFF = { firstMs: 2000, growth: 3, longestMs: 300_000 };
const PAUSES: Record<Outcome, typeof BACKOFF> = {
  answered: { firstMs: 500, growth: 1.5, longestMs: 60_000 },
  trouble: BACKOFF,
  // A server that was away is found again within half a minute.
  unreachable: { ...BACKOFF, longestMs: 20_000 },
};

interface Pause {
  lane: Job['lane'];
  after: Outcome;
  /** How many runs before the last ended the same way. */
  repeats: number;
  /** Absent once the pause is over. */
  timer?: ReturnType<typeof setTimeout>;
}

export interface JobRunner {
  /** Forgets the pauses of every job but these. */
  keepOnly(owed: readonly Job[]): void;
  /** Starts those that are neither running nor pausing, as far as the slots go. */
  start(owed: readonly Job[]): void;
  /** Ends the pauses that were for want of a connection. */
  wake(): void;
  isScoringUnreachable(): boolean;
}

/** `onChange` is called when a run or a pause ends, with the run's outcome if it was a run. */
export function createJobRunner(
  onChange: (outcome?: Outcome) => void,
  reportError: (error: unknown) => void,
): JobRunner {
  const running = new Map<string, Job['lane']>();
  const pauses = new Map<string, Pause>();

  function forgetPauses(which: (key: string, pause: Pause) => boolean): void {
    for (const [key, pause] of pauses) {
      if (!which(key, pause)) continue;
      clearTimeout(pause.timer);
      pauses.delete(key);
    }
  }

  // Every run is followed by a pause, so that a job that stays owed can never spin.
  function pauseAfter({ key, lane }: Job, after: Outcome): void {
    const last = pauses.get(key);
    const repeats = last?.after === after ? last.repeats + 1 : 0;
    const { firstMs, growth, longestMs } = PAUSES[after];
    const pause: Pause = { lane, after, repeats };
    pause.timer = setTimeout(
      () => {
        pause.timer = undefined;
        onChange();
      },
      Math.min(firstMs * growth ** repeats, longestMs),
    );
    pauses.set(key, pause);
  }

  async function run(job: Job): Promise<void> {
    running.set(job.key, job.lane);
    const outcome = await job.run().catch((error: unknown): Outcome => {
      reportError(error);
      return 'trouble';
    });
    running.delete(job.key);
    pauseAfter(job, outcome);
    onChange(outcome);
  }

  function canStart({ key, lane }: Job): boolean {
    const taken = [...running.values()].filter(other => other === lane).length;
    return (
      taken < SLOTS[lane] &&
      !running.has(key) &&
      pauses.get(key)?.timer === undefined
    );
  }

  return {
    keepOnly: owed => forgetPauses(key => !owed.some(job => job.key === key)),
    start(owed) {
      for (const job of owed) if (canStart(job)) void run(job);
    },
    wake: () => forgetPauses((_, pause) => pause.after === 'unreachable'),
    isScoringUnreachable: () =>
      [...pauses.values()].some(
        ({ lane, after }) =>
          (lane === 'upload' || lane === 'score') && after === 'unreachable',
      ),
  };
}
