import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface Mailbox {
  url: string;
  messages: { to: string[]; source: string }[];
  /** While true, every connection is turned away. */
  isDown: boolean;
  close(): Promise<void>;
}

/** A local SMTP server. It refuses addresses that start with "bounce". */
export async function startMailbox(): Promise<Mailbox> {
  const messages: Mailbox['messages'] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, done) =>
      done(mailbox.isDown ? new Error('Down for repairs') : undefined),
    onRcptTo({ address }, _session, done) {
      const refused = address.startsWith('bounce');
      done(refused ? new Error(`No mailbox <${address}> here`) : undefined);
    },
    async onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(recipient => recipient.address);
      messages.push({ to, source: await text(stream) });
      done();
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const mailbox: Mailbox = {
    isDown: false,
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    close: () => new Promise(closed => smtp.close(() => closed())),
  };
  return mailbox;
}
