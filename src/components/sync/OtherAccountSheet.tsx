import { useState, type ReactElement } from 'react';
import { hues } from '../../constants/theme';
import { useSession } from '../../contexts/SessionContext';
import { useUser } from '../../contexts/UserContext';
import { useLockedDelete } from '../../hooks/usePhotoLock';
import { linkTo } from '../../store/account/accountLink';
import { CapsuleButton } from '../CapsuleButton';
import { ConfirmSheet } from '../ConfirmSheet';
import { Explainer } from '../Explainer';
import { Sheet } from '../Sheet';
import { historyOnPhone } from './syncCopy';

/** The sign-in gave an account that this phone's history does not belong to. */
export function OtherAccountSheet({
  accountId,
}: {
  accountId: string;
}): ReactElement {
  const { challenge, link } = useUser();
  const erase = useLockedDelete(useSession().eraseHistory);
  const [confirming, setConfirming] = useState(false);
  const keep = (): void => void linkTo(link, accountId);

  if (confirming) {
    return (
      <ConfirmSheet
        icon="delete"
        title="Erase it from this phone?"
        lines={[
          `${historyOnPhone(challenge.state.getState().attempts)} It cannot be undone.`,
        ]}
        confirmLabel="Erase history"
        onConfirm={erase}
        onCancel={() => setConfirming(false)}
      />
    );
  }
  const title = 'Keep the history on this phone?';
  const cause = link.state.getState().accountId
    ? 'The account that it belonged to was deleted, or its server was rebuilt.'
    : 'It may be from an account that was deleted, or whose server was rebuilt.';
  return (
    <Sheet
      label={title}
      onDismiss={keep}
      buttons={
        <>
          <CapsuleButton label="Keep history" onPress={keep} />
          <CapsuleButton
            look="quiet"
            label="Erase it…"
            onPress={() => setConfirming(true)}
          />
        </>
      }
    >
      <Explainer
        icon="account-sync"
        hue={hues.blue}
        title={title}
        lines={[
          cause,
          'If you keep it, your days and notes are saved to this account.',
        ]}
      />
    </Sheet>
  );
}
