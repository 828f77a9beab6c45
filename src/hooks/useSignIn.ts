import { useState } from 'react';
import type { ZodMiniType } from 'zod/mini';
import { codeSchema, emailSchema } from '../../contract/auth';
import type { Health } from '../../contract/health';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import { ApiError } from '../services/api/api';
import { useRequest } from './useRequest';

export interface SignInFlow {
  email: string;
  setEmail(typed: string): void;
  code: string;
  setCode(typed: string): void;
  /** Null while the address is being typed. */
  sent: { to: string; which: 'first' | 'new' | 'earlier' } | null;
  /** True once a code has gone out, or the server has said that too many have. */
  mayHaveCode: boolean;
  delivery: Health['codeDelivery'];
  busy: 'send' | 'verify' | null;
  error: string | null;
  sendCode(): void;
  /** Goes on to the code without asking for another. */
  enterEarlierCode(): void;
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
  const [mayHaveCode, setMayHaveCode] = useState(false);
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
    mayHaveCode,
    delivery,
    busy,
    error,
    sendCode() {
      const to = checked(emailSchema, email);
      if (!to) return;
      void run('send', async () => {
        // This only tells the next step where the code went, so it may fail.
        server.health().then(
          health => setDelivery(health.codeDelivery),
          () => {},
        );
        try {
          await server.requestCode(to);
        } catch (failure) {
          if (failure instanceof ApiError && failure.status === 429)
            setMayHaveCode(true);
          throw failure;
        }
        setMayHaveCode(true);
        setCode('');
        setSent({ to, which: sent ? 'new' : 'first' });
      });
    },
    enterEarlierCode() {
      const to = checked(emailSchema, email);
      if (to) setSent({ to, which: 'earlier' });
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
