import { sampleAttempt, type SamplePlan } from '../samples/sampleAttempt';
import { HOUR_MS, shiftDate } from '../src/rules/calendar';
import { openDay, tasksLeft } from '../src/rules/days';
import { daysWithPhotos } from '../src/rules/photos';
import { challengeDate, endOfDate } from '../src/rules/wallClock';
import { deviceClock, type Clock } from '../src/services/clock';
import { openDeviceServices } from '../src/services/deviceServices';
import { createMemoryStorage } from '../src/services/local/memoryStorage';
import type { Services } from '../src/services/services';
import { entitlementKey } from '../src/store/account/accountKeys';
import { openSession, type Session } from '../src/store/account/session';
import { USER_KEY_LENGTH } from '../src/store/account/sessionRecord';
import { latestAttempt } from '../src/store/challenge/challengeState';
import type { ChallengeStore } from '../src/store/challenge/challengeStore';
import { attemptKey } from '../src/store/storage/keys';
import { encodeRecord } from '../src/store/storage/records';
import { samplePhoto } from './samplePhotos';

const EMAIL = 'sample@example.com';
const HOURS_INTO_THE_DAY = 7;

/** Oldest first: a medium run with a grace and a reset, a finished winter with pauses, and ten weeks of hard. */
const PLANS: (Pick<SamplePlan, 'mode' | 'days'> & { daysAgo: number })[] = [
  { mode: 'medium', daysAgo: 215, days: 'cccctcccccc-ct-' },
  {
    mode: 'winter',
    daysAgo: 190,
    days: `${'c'.repeat(25)}p${'-'.repeat(20)}${'c'.repeat(65)}-`,
  },
  { mode: 'hard', daysAgo: 70, days: `${'c'.repeat(70)}-` },
];

export interface Demo {
  services: Services;
  session: Session;
  finishDay(): Promise<void>;
  nextDay(): void;
}

async function storeSamples(services: Services): Promise<void> {
  const userKey = (await services.hash(EMAIL)).slice(0, USER_KEY_LENGTH);
  const moment = services.clock();
  const photoFiles = services.photoFilesOf(userKey);
  const purchase = { plan: 'yearly', paidFrom: moment.now, hadTrial: true };
  await services.storage.setItem(
    entitlementKey(userKey),
    encodeRecord({ purchase }),
  );
  await photoFiles.removeAll();

  for (const [index, { daysAgo, ...plan }] of PLANS.entries()) {
    const startDate = shiftDate(challengeDate(moment), -daysAgo);
    const attempt = sampleAttempt({
      ...plan,
      startDate,
      zone: moment.zone,
      sequence: index + 1,
    });
    await services.storage.setItem(
      attemptKey(userKey, attempt.sequence),
      encodeRecord(attempt),
    );
    await Promise.all(
      daysWithPhotos(attempt).map(day =>
        photoFiles.save(day.photo.file, samplePhoto(day.dayNumber)),
      ),
    );
  }
}

/** The real app, on records held in memory and a clock that can be moved. */
export async function openDemo(): Promise<Demo> {
  let aheadMs = 0;
  const clock: Clock = () => {
    const { now, zone } = deviceClock();
    return { now: now + aheadMs, zone };
  };
  const storage = {
    ...createMemoryStorage(),
    onTakenOver: () => () => {},
    takeBack: () => {},
  };
  const device = openDeviceServices(clock, storage);
  // The server's time moves with the demo's, or the sheet would warn of a wrong clock.
  const health: Services['server']['health'] = async () => ({
    ...(await device.server.health()),
    time: new Date(clock().now).toISOString(),
  });
  const services = { ...device, server: { ...device.server, health } };

  await storeSamples(services);
  const session = openSession(services);
  await session.signIn(EMAIL, '000000');
  const challenge = (): ChallengeStore | undefined => {
    const state = session.state.getState();
    return state.status === 'signedIn' ? state.user.challenge : undefined;
  };

  return {
    services,
    session,
    nextDay() {
      const moment = clock();
      aheadMs +=
        endOfDate(challengeDate(moment), moment.zone) +
        HOURS_INTO_THE_DAY * HOUR_MS -
        moment.now;
      challenge()?.catchUp();
    },
    async finishDay() {
      const store = challenge();
      const attempt = store && latestAttempt(store.state.getState());
      const day = attempt && openDay(attempt);
      if (!day) return;
      for (const task of tasksLeft(attempt.rules, day)) {
        if (task !== 'photo') store.toggle(day.date, task);
      }
      const shot = store.fireShutter(day.date);
      if (typeof shot !== 'string')
        await shot.save(samplePhoto(day.dayNumber), 'clear');
    },
  };
}
