import type { Page } from '@playwright/test';
import { BODY_AREAS } from '../../contract/scoreTerms';
import { expect, type Phone } from './phone';

/** Of an attempt that started on 11 January 2027. */
export const DAY_5 = '2027-01-15T20:00:00-05:00';

export const waitingBanner = (page: Page) =>
  page.getByRole('status').filter({ hasText: 'Score waiting for connection' });

export const areaRows = (page: Page) =>
  page.getByRole('group', {
    name: new RegExp(`^(${BODY_AREAS.join('|')}),`, 'i'),
  });

/** Leaves the camera open with its face detector loaded: a browser has to fetch it, where a phone has it built in. */
export async function openWarmCamera(
  phone: Pick<Phone, 'button'>,
): Promise<void> {
  await phone.button(/^Progress photo/).click();
  await phone.button('Take photo').click();
  await expect(phone.button('Save')).toBeVisible();
  await phone.button('Retake').click();
}

export async function deleteDay5Photo(phone: Phone): Promise<void> {
  await phone.openTab('History');
  await phone.button(/^Day 5/).click();
  await phone.button('Delete photo').click();
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: /^Delete/ })
    .click();
}
