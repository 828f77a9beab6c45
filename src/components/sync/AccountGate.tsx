import { useState, type ReactElement, type ReactNode } from 'react';
import { hues } from '../../constants/theme';
import { useUser } from '../../contexts/UserContext';
import { useSync } from '../../hooks/useSync';
import { useWaitForAccount } from '../../hooks/useWaitForAccount';
import { CapsuleButton } from '../CapsuleButton';
import { Explainer } from '../Explainer';
import { Page } from '../Page';
import { CheckingAccount } from './CheckingAccount';

const LONGEST_WAIT_MS = 10_000;

function Waiting({
  onRetry,
  onContinue,
}: {
  onRetry(): void;
  onContinue(): void;
}): ReactElement {
  if (useWaitForAccount(true, LONGEST_WAIT_MS)) return <CheckingAccount />;
  return (
    <Page
      contentStyle={{ justifyContent: 'center' }}
      footer={
        <>
          <CapsuleButton label="Retry" onPress={onRetry} />
          <CapsuleButton
            look="secondary"
            label="Continue"
            onPress={onContinue}
          />
        </>
      }
    >
      <Explainer
        icon="cloud-off-outline"
        hue={hues.orange}
        title="Can’t reach your account"
        lines={[
          'If you have a run there, it comes back as soon as you are online.',
        ]}
      />
    </Page>
  );
}

/** A phone with no records of this user asks the account first, since their run may be there. */
export function AccountGate({ children }: { children: ReactNode }): ReactNode {
  const { challenge, link, sync } = useUser();
  const [passed, setPassed] = useState(() => {
    const { attempts, unreadable } = challenge.state.getState();
    return (
      attempts.length + unreadable.length > 0 ||
      link.state.getState().savedAt !== undefined
    );
  });
  const hasRead = useSync(state => passed || state.hasRead);
  const tries = useSync(state => (passed ? 0 : state.triesAsked));
  return hasRead ? (
    children
  ) : (
    <Waiting
      key={tries}
      onRetry={sync.tryNow}
      onContinue={() => setPassed(true)}
    />
  );
}
