import fc from 'fast-check';
import { runOf, takeCopy } from '../../../src/rules/accountCopy';
import { catchUp } from '../../../src/rules/catchUp';
import {
  dayStatus,
  isClosed,
  isEmpty,
  latestDay,
  openDay,
} from '../../../src/rules/days';
import { runSchema, type Attempt, type Run } from '../../../src/rules/model';
import { togglesOf } from '../../../src/rules/modes';
import { daysWithPhotos } from '../../../src/rules/photos';
import { baselineDay } from '../../../src/rules/scoreSchedule';
import { ApiError } from '../../../src/services/api/api';
import { liveAttempts } from '../../../src/store/challenge/challengeState';
import { quiet, World, type TestPhone } from '../../support/phones';

jest.useFakeTimers();
jest.setTimeout(600_000);

const HOUR = 3_600_000;
const HOME = 'America/New_York';
const weighted = <Value>(weight: number, arbitrary: fc.Arbitrary<Value>) => ({
  weight,
  arbitrary,
});
const act = <Name extends string>(name: Name) =>
  fc.record({ name: fc.constant(name), phone: fc.nat(2), pick: fc.nat(59) });
const WEIGHTS = {
  finish: 12,
  nextDay: 9,
  hours: 3,
  toggle: 4,
  water: 2,
  note: 2,
  photo: 3,
  undo: 1,
  open: 4,
  deletePhoto: 2,
  start: 1,
  deleteAttempt: 1,
  cut: 7,
  connect: 3,
  kill: 2,
  loseReply: 2,
  wrongClock: 1,
  fly: 1,
  backUp: 1,
  rollBack: 1,
};
const lives = fc.array(
  fc.oneof(
    ...Object.entries(WEIGHTS).map(([name, weight]) =>
      weighted(weight, act(name as keyof typeof WEIGHTS)),
    ),
  ),
  { minLength: 20, maxLength: 70, size: 'max' },
);
type Act = { name: keyof typeof WEIGHTS; phone: number; pick: number };

/** Trailing graces are left out: they are the catch-up of a phone that saw nothing. */
function closedDaysAchieved(run: Run): number {
  const used = run.days.slice(
    0,
    run.days.findLastIndex(day => !isEmpty(day)) + 1,
  );
  return used.filter((day, index) => {
    const status = dayStatus(run.rules, day);
    return (
      isClosed(day) &&
      (status === 'complete' ||
        (status === 'graced' && index < used.length - 1))
    );
  }).length;
}

class Life {
  world = new World();
  phones: TestPhone[] = [];
  /** The files that the user deleted or retook, and the attempts that they deleted. */
  deleted: string[] = [];
  seen = new Map<TestPhone, { here: string[]; gone: Set<string> }>();
  faults: string[] = [];
  merges = 0;
  private rollBack = () => {};
  private repliesToLose = new Map<TestPhone, number>();

  async begin(mode: 'hard' | 'medium' | 'soft'): Promise<void> {
    jest.clearAllTimers();
    for (let count = 0; count < 3; count++) {
      const phone = await this.world.newPhone();
      phone.line = (name, subject, reach) =>
        this.watch(phone, name, subject, reach);
      this.phones.push(phone);
      this.seen.set(phone, { here: [], gone: new Set() });
      if (count === 0) {
        await phone.play({ do: 'start', mode });
        await phone.finishDays(0, 2);
      }
    }
  }

  private async watch(
    phone: TestPhone,
    name: string,
    subject: string,
    reach: () => Promise<unknown>,
  ) {
    if (name === 'uploadPhoto')
      this.checkUpload(phone, Number(subject.slice(4)));
    const reply = await reach();
    if (name === 'getRecord')
      this.checkMerge(
        phone,
        runSchema.parse((reply as { record: { value: Run } }).record.value),
      );
    const toLose = this.repliesToLose.get(phone) ?? 0;
    if (toLose === 0 || !/put|delete|upload/.test(name)) return reply;
    this.repliesToLose.set(phone, toLose - 1);
    throw new ApiError('unreachable', 'The reply was lost.');
  }

  private checkUpload(phone: TestPhone, dayNumber: number): void {
    const isNeeded = (attempt: Attempt) =>
      (dayNumber === 1 && baselineDay(attempt)) ||
      attempt.scores.some(
        score =>
          score.state === 'queued' &&
          attempt.days.some(
            day =>
              day.dayNumber === dayNumber &&
              day.photo?.file === score.compared?.file,
          ),
      );
    if (!phone.attempts.some(isNeeded))
      this.faults.push(`Day ${dayNumber} was sent, and no score needed it`);
  }

  private checkMerge(phone: TestPhone, copy: Run): void {
    const local = phone.attempts.find(({ id }) => id === copy.id);
    if (!local) return;
    const isAhead = (run: Run, of: Run) =>
      Object.entries(run.changes).some(
        ([who, count]) => count > (of.changes[who] ?? 0),
      );
    if (!isAhead(local, copy) || !isAhead(copy, local)) return;
    this.merges += 1;
    // Judged once every day of either copy has closed.
    const moment = { now: this.world.now + 200 * HOUR, zone: phone.zone };
    const merged = takeCopy(local, {
      copy,
      files: new Set(),
      moment: { ...moment, now: this.world.now },
      serverNow: this.world.now,
    });
    const achieved = catchUp(merged, moment).days.filter(day =>
      ['complete', 'graced'].includes(dayStatus(merged.rules, day)),
    ).length;
    const most = Math.max(
      closedDaysAchieved(runOf(local)),
      closedDaysAchieved(copy),
    );
    if (achieved < most)
      this.faults.push(`A merge lowered ${most} days achieved to ${achieved}`);
  }

  checkFiles(): void {
    for (const [phone, seen] of this.seen) {
      const { files } = phone;
      for (const file of seen.here.filter(each => !files.includes(each))) {
        if (!this.deleted.some(name => file.startsWith(name)))
          this.faults.push(`${file} went unasked`);
        // An attempt that stays, because it had gone further, gets its scored photos back.
        if (this.deleted.includes(file)) seen.gone.add(file);
      }
      for (const file of files)
        if (seen.gone.has(file)) this.faults.push(`${file} came back`);
      seen.here = files;
    }
  }

  async play({ name, pick, ...rest }: Act): Promise<void> {
    const phone = this.phones[rest.phone]!;
    const { world } = this;
    // No two shutters fire in one millisecond.
    world.setTime(world.now + 1000);
    if (name === 'nextDay' || name === 'hours')
      return world.setTime(
        world.now + (name === 'hours' ? pick % 9 : 24) * HOUR,
      );
    if (name === 'backUp') return void (this.rollBack = world.backUp());
    if (name === 'rollBack') return this.rollBack();
    if (name === 'cut' || name === 'connect')
      return phone.setOnline(name === 'connect');
    if (name === 'loseReply')
      return void this.repliesToLose.set(phone, 1 + (pick % 2));
    if (name === 'wrongClock')
      phone.clockOffMs = [0, 0, -30, 3, 50][pick % 5]! * HOUR;
    if (name === 'fly')
      phone.zone = [HOME, 'Asia/Tokyo', 'America/Los_Angeles', 'Europe/London'][
        pick % 4
      ]!;

    await phone.foreground();
    const { challenge, attempt } = phone;
    const day = attempt && openDay(attempt);
    if (name === 'start' || !attempt)
      challenge.start(
        (['soft', 'medium', 'hard'] as const)[pick % 3]!,
        attempt?.id,
      );
    else if (name === 'deleteAttempt') {
      const { id } = phone.attempts[pick % phone.attempts.length]!;
      this.deleted.push(id);
      await challenge.deleteAttempt(id);
    } else if (name === 'deletePhoto') {
      const days = daysWithPhotos(attempt);
      const chosen = days[pick % days.length];
      if (chosen) {
        this.deleted.push(chosen.photo.file);
        await challenge.deletePhoto(attempt.id, chosen.date);
      }
    } else if (day) {
      const toggles = togglesOf(attempt.rules);
      if (name === 'water') challenge.addWater(day.date, 1500);
      if (name === 'note') challenge.writeNote(day.date, 'n'.repeat(pick));
      if (name === 'toggle' || name === 'kill')
        challenge.toggle(day.date, toggles[pick % toggles.length]!);
      if (name === 'photo' || name === 'finish' || name === 'undo') {
        await phone.play({ do: name });
        if (
          day.photo &&
          phone.attempt.deletedPhotos.includes(day.photo.file) &&
          name === 'photo'
        )
          this.deleted.push(day.photo.file);
      }
    }
    if (name === 'kill') {
      await quiet(pick * 50);
      await phone.launch();
    }
    await quiet();
  }

  /** Every phone comes home, has its clock put right, and goes online. */
  async reunite(): Promise<void> {
    this.repliesToLose.clear();
    // Past whatever a wrong clock had logged ahead.
    this.world.setTime(this.world.now + 96 * HOUR);
    for (const phone of this.phones)
      Object.assign(phone, { zone: HOME, clockOffMs: 0, online: true });
    for (let round = 0; round < 4; round++) {
      for (const phone of this.phones) {
        await phone.launch();
        await quiet(30_000);
        const live = liveAttempts(phone.challenge.state.getState());
        if (live.length > 1) phone.challenge.goOnWith(live[0]!.id);
        await quiet();
        this.checkFiles();
      }
    }
  }
}

/** What the user did, and what it came to. When an unused day closed depends on the zone that its phone was in. */
const factsOf = (phone: TestPhone) =>
  phone.attempts.map(attempt => ({
    id: attempt.id,
    stopped: attempt.abandonedAt !== undefined,
    days: attempt.days
      .filter(day => !isEmpty(day))
      .map(day => [
        day.date,
        day.dayNumber,
        [...day.done].sort(),
        day.waterMl,
        day.note,
        day.photo?.file,
        dayStatus(attempt.rules, day),
      ]),
    scores: attempt.scores.filter(score => score.state === 'done'),
    isOver: isClosed(latestDay(attempt)),
  }));

test('after any life on three phones, all end equal and nothing went that the user did not delete', async () => {
  let merges = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('hard', 'medium', 'soft', 'soft'),
      lives,
      async (mode, acts) => {
        const life = new Life();
        await life.begin(mode);
        for (const each of acts) {
          await life.play(each);
          life.checkFiles();
        }
        await life.reunite();
        merges += life.merges;

        expect(life.faults).toEqual([]);
        for (const phone of life.phones) {
          expect(factsOf(phone)).toEqual(factsOf(life.phones[0]!));
          expect(phone.user.sync.state.getState().unsent).toBe(false);
          expect(phone.reports).toEqual([]);
        }
      },
    ),
    {
      seed: Number(process.env.SEED ?? 2027),
      numRuns: Number(process.env.LIVES ?? 40),
      endOnFailure: true,
    },
  );
  expect(merges).toBeGreaterThan(20);
});
