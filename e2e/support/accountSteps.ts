import { STAND_IN_CODE } from '../../server/standIn';
import { expect, type Phone } from './phone';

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
