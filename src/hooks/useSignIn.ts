import { useState } from 'react';
import type { ZodMiniType } from 'zod/mini';
import { codeSchema, emailSchema } from '../../contract/auth';
import type { Health } from '../../contract/health';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import { useRequest } from './useRequest';

export interface SignInFlow {
  email: string;
  setEmail(typed: string): void;
  code: string;
  setCode(typed: string): void;
  /** Null until a code has been asked for. */
  sent: { to: string; again: boolean } | null;
  delivery: Health['codeDelivery'];
  busy: 'send' | 'verify' | null;
  error: string | null;
  sendCode(): void;
  verify(): void;
  changeAddress(): void;
}

export function useSignIn(): SignInFlow {
  const { server } = useServices();
  const session = useSession();
  const { busy, error, setError, run } = useRequest<'send' | 'verify'>();
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [sent, setSent] = useState<SignInFlow['sent']>(null);
  const [delivery, setDelivery] = useState<SignInFlow['delivery']>();

  function checked(
    schema: ZodMiniType<string>,
    typed: string,
  ): string | undefined {
    const { data, error: invalid } = schema.safeParse(typed);
    setError(invalid?.issues[0]?.message ?? null);
    return data;
  }

  return {
    email,
    setEmail,
    code,
    setCode,
    sent,
    delivery,
    busy,
    error,
    sendCode() {
      const to = checked(emailSchema, email);
      if (!to) return;
      void run('send', async () => {
        // Only the hint on where to look depends on this.
        server.health().then(
          health => setDelivery(health.codeDelivery),
          () => {},
        );
        await server.requestCode(to);
        setCode('');
        setSent({ to, again: sent !== null });
      });
    },
    verify() {
      const digits = checked(codeSchema, code);
      if (sent && digits)
        void run('verify', () => session.signIn(sent.to, digits));
    },
    changeAddress() {
      setError(null);
      setSent(null);
    },
  };
}
