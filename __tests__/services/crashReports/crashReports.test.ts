import { startCrashReports } from '../../../src/services/crashReports/crashReports';
import { gate, settle } from '../../support/accountRig';

jest.useFakeTimers();

function started() {
  const systemHandler = jest.fn();
  ErrorUtils.setGlobalHandler(systemHandler);
  const flushed = gate<void>();
  const capture = jest.fn();
  const loadSentry = jest.fn(async () => ({
    startSentry: () => ({ capture, flush: () => flushed.passed }),
  }));
  const report = startCrashReports('dsn', loadSentry);
  return { systemHandler, flushed, capture, loadSentry, report };
}

test('errors wait until Sentry has loaded, well after launch, and its own handler then takes over', async () => {
  const { report, capture, loadSentry, systemHandler } = started();
  report('early');
  await settle();
  expect(loadSentry).not.toHaveBeenCalled();

  await jest.runAllTimersAsync();
  report('late');
  expect(capture.mock.calls).toEqual([
    ['early', true],
    ['late', true],
  ]);
  expect(ErrorUtils.getGlobalHandler()).toBe(systemHandler);
});

test('an early fatal error is handed to Sentry before it ends the app', async () => {
  const { capture, systemHandler, flushed } = started();
  ErrorUtils.getGlobalHandler()('fatal', true);
  await settle();
  expect(capture).toHaveBeenCalledWith('fatal', false);
  expect(systemHandler).not.toHaveBeenCalled();

  flushed.open();
  await settle();
  expect(systemHandler).toHaveBeenCalledWith('fatal', true);
});

test('a Sentry that never answers does not leave a crashed app hanging', async () => {
  const { systemHandler } = started();
  ErrorUtils.getGlobalHandler()('fatal', true);
  await jest.runAllTimersAsync();
  expect(systemHandler).toHaveBeenCalledTimes(1);
});
