import type { Reminder } from '../src/rules/reminders';
import { REMINDER_PLAN_KEY } from '../src/services/reminders/reminderService';
import {
  dayFour,
  NOON,
  setReminderHour,
  signOut,
  storedText,
} from './support/accountSteps';
import { expect, test, type Phone } from './support/phone';

const march = (day: string, time: string) =>
  Date.parse(`2027-03-${day}T${time}:00-05:00`);

async function nextTwo(phone: Phone): Promise<number[]> {
  const plan: Reminder[] = JSON.parse(
    (await storedText(phone, REMINDER_PLAN_KEY)) ?? '[]',
  );
  return plan.slice(0, 2).map(({ at }) => at);
}

test('check 12: reminder hour 19 and the day complete at 18:00 gives no notification at 19:00', async ({
  phone,
}) => {
  await phone.open('2027-03-04T18:00:00-05:00', dayFour());
  await expect
    .poll(() => nextTwo(phone))
    .toEqual([march('04', '19:00'), march('05', '19:00')]);

  await phone.tick('Workout', 'Water', 'Read');
  const fromTomorrow = [march('05', '19:00'), march('06', '19:00')];
  await expect.poll(() => nextTwo(phone)).toEqual(fromTomorrow);
  await phone.waitUntil('2027-03-04T19:01:00-05:00');
  expect(await nextTwo(phone)).toEqual(fromTomorrow);
});

test('the hour in Settings moves the reminders, and signing out ends them', async ({
  phone,
  page,
}) => {
  await phone.open(NOON, dayFour());
  await setReminderHour(phone, '01:00');
  await expect(page.getByText('Reminders need the phone app')).toBeVisible();
  await expect
    .poll(() => nextTwo(phone))
    .toEqual([march('05', '01:00'), march('06', '01:00')]);
  await signOut(phone);
  expect(await nextTwo(phone)).toEqual([]);
});
