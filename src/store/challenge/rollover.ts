import { MINUTE_MS } from '../../rules/calendar';
import { catchUp } from '../../rules/catchUp';
import type { Moment } from '../../rules/wallClock';
import type { Clock } from '../../services/clock';
import { latestAttempt } from './challengeState';
import type { Ledger } from './ledger';

export interface Rollover {
  /** Closes the days that are due, and returns the moment that it judged by. */
  catchUp(): Moment;
  noteServerTime(serverNow: number): void;
  /** Puts catch-up off until the returned function is called, so that a photo taken in time can be saved. */
  hold(): () => void;
}

export function createRollover(ledger: Ledger, clock: Clock): Rollover {
  const holds = new Set<object>();

  function run(serverNow?: number): Moment {
    const moment = clock();
    const state = ledger.state.getState();
    const minute = moment.now - (moment.now % MINUTE_MS);
    if (state.moment.now !== minute || state.moment.zone !== moment.zone) {
      ledger.state.setState({ moment: { now: minute, zone: moment.zone } });
    }
    const latest = latestAttempt(state);
    if (latest && holds.size === 0) {
      void ledger.update(latest.id, attempt =>
        catchUp(attempt, moment, serverNow),
      );
    }
    return moment;
  }

  return {
    catchUp: () => run(),
    noteServerTime(serverNow) {
      ledger.state.setState({ clockSkewMs: run(serverNow).now - serverNow });
    },
    hold() {
      const hold = {};
      holds.add(hold);
      return () => {
        if (holds.delete(hold)) run();
      };
    },
  };
}
