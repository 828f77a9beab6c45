import { sampleFigure } from '../samples/sampleFigure';
import { daysWithPhotos, remoteKeyOf } from '../src/rules/photos';
import { showToCamera } from './support/cameraFeed';
import { attemptOf, expect, test, type Phone } from './support/phone';
import { scoreScreens } from './support/scoreScreens';
import {
  areaRows,
  DAY_5,
  deleteDay5Photo,
  openWarmCamera,
  waitingBanner,
} from './support/scoreSteps';
import { prepareWithPhotos } from './support/withPhotos';

const DONE = /^Day 5, 42 to 55, Medium confidence/;

async function openOnDay5(phone: Phone, days = 'ccccp'): Promise<void> {
  await prepareWithPhotos(phone, [
    attemptOf({ mode: 'hard', startDate: '2027-01-11', days }),
  ]);
  await phone.launch(DAY_5);
}

const daysOnServer = ({ server }: Phone) =>
  server.photos().map(photo => photo.dayNumber);

/** Opens the app with Day 1 on the server already, so that the first upload is Day 5's. */
async function openWithDay1Sent(phone: Phone): Promise<void> {
  await openOnDay5(phone);
  await phone.openTab('Progress');
  await expect(phone.button(DONE)).toBeVisible();
  await phone.openTab('Today');
}

async function retake(phone: Phone, progress: number): Promise<void> {
  await showToCamera(phone.page, await sampleFigure(progress));
  await phone.takePhoto();
}

test('check 9: a Day 5 photo taken offline is uploaded once online, and gets a range, a confidence and six areas', async ({
  phone,
  page,
  context,
  server,
}) => {
  await openOnDay5(phone, 'cccc-');
  await showToCamera(page, await sampleFigure(1));
  await openWarmCamera(phone);
  await expect.poll(() => daysOnServer(phone)).toEqual([1]);
  await context.setOffline(true);
  await phone.shootAndSave();
  await expect(waitingBanner(page)).toBeVisible();
  await phone.task('Water').click();
  await expect(phone.task('Water')).toBeChecked();
  await phone.openTab('Progress');
  await expect(page.getByText('Waiting', { exact: true })).toBeVisible();
  expect(server.uploads().map(upload => upload.dayNumber)).toEqual([1]);

  await context.setOffline(false);
  await phone.button(DONE).click();
  await expect(
    page.getByText('42–55 of 100 · Medium confidence').last(),
  ).toBeVisible();
  await expect(page.getByText('The light differs')).toBeVisible();
  await expect(areaRows(page)).toHaveCount(6);
  await expect(
    page.getByRole('img', { name: /^Photo of Day [15]$/ }),
  ).toHaveCount(2);
  expect(server.uploads().map(upload => upload.dayNumber)).toEqual([1, 5]);
  await phone.openTab('Today');
  await expect(waitingBanner(page)).toBeHidden();
});

const faults: Record<string, (phone: Phone) => void> = {
  'a 500': ({ server }) => server.fail('POST /scores'),
  'a scorer error': ({ server }) => server.setScoreMode('scorer_error'),
  'high below low': ({ server }) => server.setScoreMode('invalid'),
};

for (const [fault, cause] of Object.entries(faults)) {
  test(`check 10: after ${fault} the score is failed with Retry, and a tap after recovery gives done`, async ({
    phone,
    page,
    server,
  }) => {
    cause(phone);
    await openOnDay5(phone);
    await phone.openTab('Progress');
    await expect(page.getByText('Failed', { exact: true })).toBeVisible();
    expect((await phone.storedAttempt()).scores).toMatchObject([
      { state: 'failed' },
    ]);

    server.recover();
    server.setScoreMode('done');
    await phone.button('Retry').click();
    await expect(phone.button(DONE)).toBeVisible();
    expect((await phone.storedAttempt()).scores).toMatchObject([
      { state: 'done' },
    ]);
  });
}

test('Today says that it is a score day, and then that the score is ready', async ({
  phone,
  page,
}) => {
  await openOnDay5(phone, 'cccc-');
  await expect(page.getByText('Score day')).toBeVisible();
  await retake(phone, 1);
  await expect(page.getByText('Today’s score is ready')).toBeVisible();
  await phone.button('View').click();
  await expect(phone.button(DONE)).toBeVisible();
});

test('a Day 1 photo with no body in it is retaken from Today that day', async ({
  phone,
  page,
  server,
}) => {
  server.setBaselineMode('no_person_in_baseline');
  await phone.open('2027-01-11T20:00:00-05:00', [
    attemptOf({ mode: 'hard', startDate: '2027-01-11', days: '-' }),
  ]);
  await retake(phone, 0);
  const notice = page.getByText(
    'No body could be measured in your Day 1 photo',
  );
  await expect(notice).toBeVisible();

  server.setBaselineMode('usable');
  await phone.button('Retake').click();
  await phone.shootAndSave();
  await expect
    .poll(async () => (await phone.storedAttempt()).days[0]?.photo?.asBaseline)
    .toBe('usable');
  await expect(notice).toBeHidden();
  await expect.poll(() => daysOnServer(phone)).toEqual([1]);
});

test('a face found later asks for a retake on Today, and Progress promises no score from that photo', async ({
  phone,
  page,
}) => {
  await scoreScreens['today-face-found']!(phone, page);
  await phone.openTab('Progress');
  await expect(page.getByText('A face was found in this photo')).toBeVisible();
  await expect(phone.button('Retry')).toHaveCount(0);
  await expect(phone.button('Retake').last()).toBeVisible();
  expect(daysOnServer(phone)).not.toContain(5);
});

test('a server that is away fails nothing, and Try now gets the score once it is back', async ({
  phone,
  page,
  server,
}) => {
  server.fail('POST /scores', 'badGateway');
  await openOnDay5(phone);
  await expect(waitingBanner(page)).toBeVisible();
  // With the clock held, no pause can end, so only the tap can send the call.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
  await expect
    .poll(() => server.requests('POST /scores').every(({ status }) => status))
    .toBe(true);
  server.recover();
  await phone.button('Try now').click();
  await expect
    .poll(() => server.requests('POST /scores').at(-1)?.status)
    .toBeLessThan(300);
  await page.clock.resume();
  await expect(page.getByText('Today’s score is ready')).toBeVisible();
});

test('an upload cut short by closing the app is finished at the next launch', async ({
  phone,
  server,
}) => {
  server.fail('POST /photos', 'hang', 1);
  await openOnDay5(phone);
  await expect.poll(() => server.requests('POST /photos')).toHaveLength(1);
  await phone.reopen(DAY_5);
  await phone.openTab('Progress');
  await expect(phone.button(DONE)).toBeVisible();
  expect(daysOnServer(phone)).toEqual([1, 5]);
});

test('a lost reply leaves no stray copy once the photo is deleted', async ({
  phone,
  page,
  server,
}) => {
  await openWithDay1Sent(phone);
  server.fail('POST /photos', 'dropReply');
  await retake(phone, 1);
  await expect(waitingBanner(page)).toBeVisible();
  await expect.poll(() => daysOnServer(phone)).toEqual([1, 5]);
  await deleteDay5Photo(phone);
  await expect.poll(() => daysOnServer(phone)).toEqual([1]);
});

test.describe('an upload that lands late leaves no stray copy', () => {
  test.beforeEach(async ({ phone, server }) => {
    await openWithDay1Sent(phone);
    server.fail('POST /photos', 'hang', 1);
    await retake(phone, 0.5);
    await expect.poll(() => server.requests('POST /photos')).toHaveLength(3);
  });

  async function expectOnlyKeptPhotos(
    phone: Phone,
    dayNumbers: number[],
  ): Promise<void> {
    const { server } = phone;
    await expect
      .poll(() =>
        server
          .requests('DELETE /photos/:remoteKey')
          .filter(({ status }) => status),
      )
      .toHaveLength(2);
    server.recover();
    await expect
      .poll(() => server.requests('POST /photos')[2]?.status)
      .toBe(410);
    const attempt = await phone.storedAttempt();
    const kept = daysWithPhotos(attempt)
      .filter(day => dayNumbers.includes(day.dayNumber))
      .map(day => remoteKeyOf(attempt, day.photo));
    await expect
      .poll(() => server.photos().map(photo => photo.remoteKey))
      .toEqual(kept);
  }

  test('after a retake', async ({ phone }) => {
    await retake(phone, 1);
    await expectOnlyKeptPhotos(phone, [1, 5]);
    await phone.openTab('Progress');
    await expect(phone.button(DONE)).toBeVisible();
  });

  test('after a delete', async ({ phone }) => {
    await deleteDay5Photo(phone);
    await expectOnlyKeptPhotos(phone, [1]);
  });
});
