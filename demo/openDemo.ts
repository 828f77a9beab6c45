import { followRegion } from '../src/constants/wording';
import { HOUR_MS } from '../src/rules/calendar';
import { openDay, tasksLeft } from '../src/rules/days';
import { daysWithPhotos } from '../src/rules/photos';
import { challengeDate, endOfDate } from '../src/rules/wallClock';
import { deviceClock, type Clock } from '../src/services/clock';
import { openDeviceServices } from '../src/services/deviceServices';
import { createMemoryStorage } from '../src/services/local/memoryStorage';
import type { Services } from '../src/services/services';
import { entitlementKey, SESSION_KEY } from '../src/store/account/accountKeys';
import { openSession, type Session } from '../src/store/account/session';
import { latestAttempt } from '../src/store/challenge/challengeState';
import type { ChallengeStore } from '../src/store/challenge/challengeStore';
import { attemptKey } from '../src/store/storage/keys';
import { encodeRecord } from '../src/store/storage/records';
import { samplePhoto } from './samplePhotos';
import { sampleRuns, type LiveMode } from './sampleRuns';

const USER_KEY = 'sample';
const HOURS_INTO_THE_DAY = 7;

export interface Demo {
  services: Services;
  session: Session;
  finishDay(): Promise<void>;
  nextDay(): void;
}

/** Each visit gets a new account, since the last one would bring its days back. */
async function signInAfresh({
  server,
  tokens,
  storage,
  clock,
}: Services): Promise<void> {
  const { now } = clock();
  const email = `sample+${now}@example.com`;
  await tokens.write(USER_KEY, await server.verifyCode(email, '000000'));
  const purchase = { plan: 'yearly', paidFrom: now, hadTrial: true };
  await storage.setItem(entitlementKey(USER_KEY), encodeRecord({ purchase }));
  await storage.setItem(
    SESSION_KEY,
    encodeRecord({ userKey: USER_KEY, email }),
  );
}

async function storeSamples(services: Services, live: LiveMode): Promise<void> {
  const photoFiles = services.photoFilesOf(USER_KEY);
  await photoFiles.removeAll();
  for (const attempt of sampleRuns(live, services.clock())) {
    await services.storage.setItem(
      attemptKey(USER_KEY, attempt.sequence),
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
export async function openDemo(live: LiveMode): Promise<Demo> {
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

  followRegion(services.region);
  await signInAfresh(services);
  await storeSamples(services, live);
  const session = openSession(services);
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
