import {
  scrubEvent,
  scrubText,
} from '../../../src/services/crashReports/scrubEvent';

test.each([
  ['No account for <Some.One+tag@example.co.uk>', 'No account for <[address]>'],
  ['GET /?email=a%40example.com', 'GET [address]'],
  ['Cannot open "file:///var/mobile/Containers/a.jpg"', 'Cannot open "[file]"'],
  [
    'open failed: /data/user/0/app/files/photos/x (ENOENT)',
    'open failed: [file] (ENOENT)',
  ],
  ['Missing photos/2027-03-04_x.JPG', 'Missing [file]'],
  ['Bad image data:image/jpeg;base64,/9j/4AAQ', 'Bad image [file]'],
  ['Header bearer abc refused', 'Header [token] refused'],
  [
    'Token eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2ln expired',
    'Token [id] expired',
  ],
  [`Token ${'aB-_'.repeat(10)}xyz expired`, 'Token [id] expired'],
  [
    'daykeep/user/0123456789abcdef0123456789abcdef/profile',
    'daykeep/user/[id]/profile',
  ],
])('%s is sent as %s', (text, sent) => {
  expect(scrubText(text)).toBe(sent);
});

test.each([
  'POST /photos failed: server 500',
  "Cannot read property 'getAllScheduledNotificationsAsync' of undefined",
])('%s is sent as it is', text => {
  expect(scrubText(text)).toBe(text);
});

test('an event keeps its stack, and loses whatever could name a user', () => {
  const stacktrace = { frames: [{ function: 'toggle' }] };
  expect(
    scrubEvent({
      type: undefined,
      user: { id: 'install' },
      request: { url: 'https://daykeep.example/' },
      extra: { body: { email: 'a@example.com' } },
      breadcrumbs: [{ message: 'a@example.com' }],
      message: 'For a@example.com',
      exception: { values: [{ value: 'For a@example.com', stacktrace }] },
    }),
  ).toEqual({
    message: 'For [address]',
    exception: { values: [{ value: 'For [address]', stacktrace }] },
  });
});
