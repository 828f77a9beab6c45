import { MINUTE_MS } from '../../rules/calendar';
import { catchUp } from '../../rules/catchUp';
import { openDay } from '../../rules/days';
import type { Moment } from '../../rules/wallClock';
import type { Clock } from '../../services/clock';
import type { AttemptRecords } from './attemptRecords';
import { latestAttempt } from './challengeState';

export interface Rollover {
  /** Closes the days that are due, and returns the time. */
  catchUp(): Moment;
  /** Null when the server could not be reached. */
  noteServerTime(serverNow: number | null): void;
  /** Stops days closing after `moment` until the returned function is called, so that a photo taken in time can be saved. */
  hold(moment: Moment): () => void;
  /** The moment up to which days may close. */
  closingMoment(): Moment;
}

export function createRollover(
  records: AttemptRecords,
  clock: Clock,
): Rollover {
  const holds = new Set<Moment>();
  const heldAt = (): Moment | undefined => [...holds][0];

  function run(serverNow?: number): Moment {
    const moment = clock();
    const state = records.state.getState();
    const minute = moment.now - (moment.now % MINUTE_MS);
    if (state.moment.now !== minute || state.moment.zone !== moment.zone) {
      records.state.setState({ moment: { now: minute, zone: moment.zone } });
    }
    const latest = latestAttempt(state);
    for (const attempt of state.attempts) {
      if (attempt === latest || openDay(attempt))
        void records.updateLocally(attempt.id, old =>
          catchUp(old, heldAt() ?? moment, serverNow),
        );
    }
    return moment;
  }

  return {
    catchUp: () => run(),
    closingMoment: () => heldAt() ?? clock(),
    noteServerTime(serverNow) {
      records.state.setState({
        clockSkewMs: serverNow === null ? null : run(serverNow).now - serverNow,
      });
    },
    hold(moment) {
      holds.add(moment);
      return () => {
        if (holds.delete(moment)) run();
      };
    },
  };
}
