import { captureException, init } from '@sentry/react-native';
import { startCrashReports } from '../../../src/services/crashReports/crashReports';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  captureException: jest.fn(),
}));

test('a phone starts Sentry at launch, with no breadcrumbs for a native crash to carry', () => {
  const report = startCrashReports('dsn');
  expect(init).toHaveBeenCalledWith(
    expect.objectContaining({ dsn: 'dsn', maxBreadcrumbs: 0 }),
  );

  report('early');
  expect(captureException).toHaveBeenCalledWith('early', {
    mechanism: { type: 'generic', handled: true },
  });
});
