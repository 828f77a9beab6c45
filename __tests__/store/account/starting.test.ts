import { standingOf } from '../../../src/rules/standing';
import {
  chooseHour,
  saveAnswers,
  startRun,
  suggestedPlan,
  waitForFullDay,
  type StartPlan,
} from '../../../src/store/account/starting';
import { AccountRig, settle } from '../../support/accountRig';
import { latestOf } from '../../support/challengeRig';

jest.useFakeTimers();

const PLAN: StartPlan = {
  mode: 'hard',
  targets: { diet: 'No sugar', read_10_pages: '<b>Dune</b>' },
  hour: 7,
};
const BEGINNER = { training: 'none' };

let rig: AccountRig;
const profile = () => rig.user.profile.state.getState();
const attempts = () => rig.user.challenge.state.getState().attempts;

async function relaunch(at = rig.at): Promise<void> {
  await settle();
  rig.at = at;
  await rig.launch();
}

beforeEach(async () => {
  rig = new AccountRig();
  await rig.launch();
  await rig.signIn();
  await rig.user.billing.purchase('yearly');
});

test('answers are stored, and suggest an hour to someone who has never chosen', async () => {
  saveAnswers(rig.user, BEGINNER);
  await relaunch();
  expect(profile()).toMatchObject({
    reminderHour: 17,
    questionnaire: { answers: BEGINNER, recommendedMode: 'soft' },
  });
});

test('answers leave an hour that was chosen in Settings', () => {
  chooseHour(rig.user, 8);
  saveAnswers(rig.user, BEGINNER);
  expect(profile().reminderHour).toBe(8);
});

test('answers leave the hour of a Start, after that run has ended too', async () => {
  startRun(rig.user, PLAN, undefined);
  await relaunch('2027-03-06T12:00:00-05:00');
  expect(standingOf(latestOf(rig.user.challenge)).state).toBe('reset');
  saveAnswers(rig.user, BEGINNER);
  expect(profile().reminderHour).toBe(7);
});

test('a restart is offered the last targets, and another mode those of its own tasks', async () => {
  startRun(rig.user, PLAN, undefined);
  await relaunch();
  expect(suggestedPlan(rig.user, 'hard')).toEqual(PLAN);
  expect(suggestedPlan(rig.user, 'soft').targets).toEqual({
    read_10_pages: '<b>Dune</b>',
  });
});

test('waiting keeps the plan for days and makes no attempt, and starting uses it up', async () => {
  waitForFullDay(rig.user, PLAN);
  await relaunch('2027-03-09T08:00:00-05:00');
  expect([attempts(), suggestedPlan(rig.user, 'hard')]).toEqual([[], PLAN]);

  chooseHour(rig.user, 20);
  startRun(rig.user, suggestedPlan(rig.user, 'hard'), undefined);
  await relaunch();
  expect(attempts()).toMatchObject([
    { startDate: '2027-03-09', targets: PLAN.targets },
  ]);
  expect([profile().waitingStart, profile().reminderHour]).toEqual([
    undefined,
    20,
  ]);
});

test('a Start pressed just after the day closed does not hide the miss', () => {
  const first = startRun(rig.user, PLAN, undefined);
  rig.at = '2027-03-05T03:00:01-05:00';
  expect(startRun(rig.user, { ...PLAN, hour: 9 }, first?.id)).toBeUndefined();
  expect(attempts()).toMatchObject([{ days: [{ unanswered: true }] }]);
  expect(profile().reminderHour).toBe(7);
});
