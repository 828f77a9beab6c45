import { STAND_IN_CODE } from '../../server/standIn';
import type { Attempt } from '../../src/rules/model';
import { attemptOf, expect, type Phone } from './phone';

type Screens = Pick<Phone, 'page' | 'button'>;

export const LEAST_READY = [
  '0 training days',
  'Under 1.5 litres',
  'Rarely',
  'No food rules, please',
  'October to January',
  'I quit after misses',
];

export function heading({ page }: Screens, name: string | RegExp) {
  return page.getByRole('heading', { name });
}

export async function askForCode(phone: Screens, email: string): Promise<void> {
  await phone.page.getByLabel('E-mail address').fill(email);
  await phone.button('Send code').click();
}

export async function enterCode(phone: Screens, code: string): Promise<void> {
  await phone.page.getByRole('textbox', { name: 'Code' }).fill(code);
  await phone.button('Sign in').click();
}

export async function signIn(phone: Screens, email: string): Promise<void> {
  await askForCode(phone, email);
  await enterCode(phone, STAND_IN_CODE);
}

export async function answerQuestions(
  phone: Screens,
  answers: string[],
): Promise<void> {
  for (const name of answers) {
    await phone.page.getByRole('radio', { name }).click();
    await phone.button(/^(Next|See my mode)$/).click();
  }
}

export async function signOut(phone: Phone): Promise<void> {
  await phone.button(/^Sign out/).click();
  await expect(phone.button('Send code')).toBeVisible();
}

export async function deleteAccount(phone: Screens): Promise<void> {
  await phone.button('Delete account').click();
  await phone.button('Delete everything').click();
}

export function storedKeys({ page }: Screens): Promise<string[]> {
  return page.evaluate(() => Object.keys(localStorage).sort());
}

export const NOON = '2027-03-04T12:00:00-05:00';

/** A Soft run whose Day 4 is the date of `NOON`, with its photo taken and nothing ticked. */
export function dayFour(): Attempt[] {
  return [attemptOf({ mode: 'soft', startDate: '2027-03-01', days: 'cccp' })];
}

export async function returnToForeground({ page }: Screens): Promise<void> {
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
}

/** Every call at launch has been answered, so that a fault set up now meets only what follows. */
export async function launchSettled({ server }: Phone): Promise<void> {
  await expect
    .poll(() => server.requests('PATCH /account').at(-1)?.status)
    .toBe(200);
}

export async function setReminderHour(
  phone: Phone,
  label: string,
): Promise<void> {
  const wheel = phone.page.getByLabel('Reminder hour');
  await phone.openTab('Settings');
  if (await wheel.isHidden()) await phone.button(/^Daily reminder/).click();
  await wheel.selectOption({ label });
}

export function storedText(
  { page }: Screens,
  key: string,
): Promise<string | null> {
  return page.evaluate(name => localStorage.getItem(name), key);
}
