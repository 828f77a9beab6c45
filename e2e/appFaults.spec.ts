import { standingOf } from '../src/rules/standing';
import { userPrefix } from '../src/store/storage/keys';
import {
  dayFour,
  heading,
  NOON,
  setReminderHour,
  storedText,
} from './support/accountSteps';
import { attemptOf, expect, Phone, test } from './support/phone';

test('a reset by a clock set ahead is withdrawn once the clock is right and the server agrees', async ({
  phone,
  page,
  server,
}) => {
  await phone.open(NOON, [
    attemptOf({ mode: 'hard', startDate: '2027-03-01', days: 'ccc-' }),
  ]);
  await phone.tick('Water');
  await phone.reopen('2027-03-09T12:00:00-05:00', NOON);
  await expect(phone.sheet).toContainText('clock is 120 h ahead');

  server.fail('GET /health', 'hang');
  await phone.reopen(NOON);
  await expect(phone.sheet).toContainText('Go online to reopen this day');

  server.recover();
  await expect(phone.task('Water')).toBeChecked();
  await expect(page.getByText('Day 4 of 75')).toBeVisible();
  expect(standingOf(await phone.storedAttempt()).state).toBe('active');
});

test('a second tab takes over, and the first can take back with nothing lost', async ({
  phone,
  context,
  server,
}) => {
  await phone.open(NOON, dayFour());
  await phone.tick('Water');

  const second = new Phone(await context.newPage(), server);
  await second.page.goto(server.url);
  await expect(heading(phone, 'Daykeep is open in another tab')).toBeVisible();
  await expect(second.task('Water')).toBeChecked();
  await second.tick('Read');

  await phone.button('Use here').dblclick();
  await expect(phone.task('Read')).toBeChecked();
  await expect(heading(second, 'Daykeep is open in another tab')).toBeVisible();
});

test('storage that cannot be read says so, and opens on Try again', async ({
  phone,
  page,
}) => {
  await phone.prepare(dayFour());
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = () => {
      throw new DOMException('Access is denied.', 'SecurityError');
    };
    addEventListener(
      'pointerdown',
      () => (Storage.prototype.getItem = getItem),
      true,
    );
  });
  await phone.launch(NOON);
  await expect(heading(phone, 'Daykeep can’t open its storage')).toBeVisible();
  await phone.button('Try again').click();
  await expect(page.getByText('Day 4 of 75')).toBeVisible();
});

test('damaged settings are reported, kept aside, and can be saved again', async ({
  phone,
  page,
}) => {
  await phone.prepare(dayFour());
  const key = `${userPrefix(phone.userKey)}profile`;
  await page.evaluate(name => localStorage.setItem(name, '{"vers'), key);
  await phone.launch(NOON);
  await setReminderHour(phone, '07:00');
  await expect(page.getByText('Your settings could not be read')).toBeVisible();
  await expect(phone.button(/^Daily reminder/)).toContainText('07:00');
  expect(await storedText(phone, key)).toContain('"reminderHour":7');
  expect(
    JSON.parse((await storedText(phone, `${key}/damaged`))!).value.text,
  ).toBe('{"vers');
});
