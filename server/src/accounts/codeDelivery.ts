import { createTransport } from 'nodemailer';
import { logFault } from '../faultLog';
import { Refusal } from '../refusals';

export const CODE_MINUTES = 10;

export interface CodeDelivery {
  kind: 'email' | 'console';
  deliver(email: string, code: string): Promise<void>;
}

export const printedCodes: CodeDelivery = {
  kind: 'console',
  async deliver(email, code) {
    console.log(`Sign-in code for ${email}: ${code}`);
  },
};

export function mailedCodes(url: string, from: string): CodeDelivery {
  // The app gives up after ten seconds, so a refusal must come sooner.
  const transport = createTransport({
    url,
    connectionTimeout: 8000,
    greetingTimeout: 8000,
    socketTimeout: 8000,
  });
  return {
    kind: 'email',
    async deliver(address, code) {
      try {
        await transport.sendMail({
          from,
          to: { name: '', address },
          subject: 'Your Daykeep sign-in code',
          text: [
            `Your Daykeep sign-in code is ${code}`,
            `It works once, for ${CODE_MINUTES} minutes.`,
            'If you did not ask for it, ignore this e-mail.',
          ].join('\n\n'),
        });
      } catch (error) {
        logFault('Sending a sign-in code', error);
        throw new Refusal('mail_unavailable');
      }
    },
  };
}
