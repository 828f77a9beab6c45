import type { Page } from '@playwright/test';
import { shiftDate } from '../src/rules/calendar';
import { standingOf } from '../src/rules/standing';
import { answerQuestions, LEAST_READY } from './support/accountSteps';
import { expect, test, type Phone } from './support/phone';

test.setTimeout(20 * 60_000);

const noon = (start: string, offset: number) =>
  `${shiftDate(start, offset)}T17:00:00Z`;

async function startMode(phone: Phone, mode: RegExp): Promise<void> {
  await answerQuestions(phone, LEAST_READY);
  await phone.button(mode).click();
  await phone.button('Start').click();
  await phone.shootAndSave();
}

async function expectFinish(
  page: Page,
  title: string,
  lastDay: number,
): Promise<void> {
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  for (const day of [1, lastDay]) {
    await expect(
      page.getByRole('img', { name: `Photo of Day ${day}`, exact: true }),
    ).toBeVisible();
  }
}

test('a whole 75-day hard run, over the spring clock change', async ({
  phone,
  page,
}) => {
  const start = '2027-02-01';
  await phone.open(noon(start, 0));
  await startMode(phone, /^Hard/);

  for (let day = 1; day <= 75; day++) {
    if (day > 1)
      await (day % 10
        ? phone.waitUntil(noon(start, day - 1))
        : phone.reopen(noon(start, day - 1)));
    await expect(page.getByText(`Day ${day} of 75`)).toBeVisible();
    if (day > 1) await phone.takePhoto();
    for (const task of [
      'First workout',
      'Second workout',
      'Water',
      'Read',
      'Diet',
    ])
      await phone.task(task).click();
  }

  await expectFinish(page, 'You finished all 75 days', 75);
  await phone.reopen(noon(start, 80));
  await expectFinish(page, 'You finished all 75 days', 75);
  await expect(phone.button('Start again')).toBeVisible();
  expect(standingOf(await phone.storedAttempt())).toMatchObject({
    state: 'completed',
    streak: 75,
  });
});

test('a whole 90-day winter run with pauses, into February', async ({
  phone,
  page,
}) => {
  const start = '2027-11-01';
  const datesMissedBefore = new Map([
    [12, 1],
    [55, 4],
    [90, 1],
  ]);
  const finishes = new Map([
    [1, '29 Jan'],
    [12, '30 Jan'],
    [55, '3 Feb'],
    [90, '4 Feb'],
  ]);
  await phone.open(noon(start, 0));
  await startMode(phone, /^Winter/);

  let offset = 0;
  for (let day = 1; day <= 90; day++) {
    const missed = datesMissedBefore.get(day) ?? 0;
    if (day > 1) offset += 1 + missed;
    if (missed) {
      await phone.reopen(noon(start, offset));
      await expect(phone.sheet).toContainText('Winter is paused');
      await phone.button('Resume').click();
    } else if (day > 1) await phone.waitUntil(noon(start, offset));

    await expect(page.getByText(`Day ${day} of 90`)).toBeVisible();
    if (finishes.has(day))
      await expect(
        page.getByText(`finishes ${finishes.get(day)}`),
      ).toBeVisible();
    await phone.tick('Train', 'Rise early', 'No scrolling');
    if (day > 1) await phone.takePhoto();
  }

  await expectFinish(page, 'You saw winter through', 90);
  expect(standingOf(await phone.storedAttempt())).toMatchObject({
    state: 'completed',
    streak: 90,
    daysMissed: 6,
  });
  await phone.button('Done').click();
  await expect(page.getByText('Challenge complete')).toBeVisible();
});
