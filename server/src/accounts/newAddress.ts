import type { Health } from '../../../contract/health';
import { Refusal } from '../refusals';

/**
 * The refusal for an address that is surely mistyped. It is only for new
 * accounts, because earlier releases let such addresses sign up.
 */
export function typoIn(
  email: string,
  delivery: Health['codeDelivery'],
): Refusal | undefined {
  if (/^\.|\.\.|\.@/.test(email)) {
    return new Refusal(
      'invalid_address',
      'That address has a dot out of place. Check it and try again.',
    );
  }
  // A printed code needs no mailbox, so me@localhost can try the app.
  if (delivery === 'email' && !/@.+\./.test(email)) {
    return new Refusal(
      'invalid_address',
      'That address lacks its ending, such as .com.',
    );
  }
  return undefined;
}
