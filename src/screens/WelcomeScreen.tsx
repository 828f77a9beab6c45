import type { ReactElement } from 'react';
import { CodeStep } from '../components/account/CodeStep';
import { EmailStep } from '../components/account/EmailStep';
import { useSignIn } from '../hooks/useSignIn';

export function WelcomeScreen(): ReactElement {
  const flow = useSignIn();
  return flow.sent ? (
    <CodeStep flow={flow} sent={flow.sent} />
  ) : (
    <EmailStep flow={flow} />
  );
}
