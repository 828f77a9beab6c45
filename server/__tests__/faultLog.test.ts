import { logFault } from '../src/faultLog';

test("a fault is logged without the query's values or any address", () => {
  const print = jest.spyOn(console, 'error').mockImplementation();
  const cause = new Error(
    "550 <o'brien@example.com>: unknown. Try jo@example.org.",
  );
  cause.stack = `${cause.message}\n    at send (/app/node_modules/@scope/mail/index.js:1:1)`;
  logFault('Sending', new Error('Failed query. params: token-1', { cause }));
  const [line] = print.mock.calls[0]!;
  expect(line).toMatch(/Sending: 550 .* unknown/);
  expect(line).toContain('@scope/mail/index.js');
  expect(line).not.toMatch(/token-1|example|brien/);
});
