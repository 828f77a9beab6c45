import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../contexts/SessionContext';
import { useRequest } from '../../hooks/useRequest';
import { ConfirmSheet } from '../ConfirmSheet';
import { GroupedRows } from '../GroupedRows';
import { ListRow } from '../ListRow';
import { ErrorText } from './ErrorText';

/** The signed-in address, Sign out and Delete account. */
export function AccountRows(): ReactElement {
  const session = useSession();
  const email = useStore(session.state, state =>
    state.status === 'signedIn' ? state.email : '',
  );
  const [confirming, setConfirming] = useState(false);
  const { busy, error, setError, run } = useRequest<'delete'>();

  function dismiss(): void {
    // The request cannot be taken back, so the sheet stays until it is answered.
    if (busy) return;
    setError(null);
    setConfirming(false);
  }

  return (
    <>
      <GroupedRows>
        <ListRow title="Signed in as" detail={email} />
        <ListRow
          title="Sign out"
          detail="Your days and photos stay here for your return"
          onPress={session.signOut}
        />
        <ListRow
          destructive
          title="Delete account"
          onPress={() => setConfirming(true)}
        />
      </GroupedRows>
      {confirming && (
        <ConfirmSheet
          icon="account-remove"
          title="Delete your account?"
          lines={[
            'Every attempt, photo and score is erased, from the server and from this phone. This cannot be undone.',
            'A store subscription is cancelled separately. Until then its billing continues.',
          ]}
          confirmLabel="Delete everything"
          busy={busy !== null}
          onConfirm={() => run('delete', session.deleteAccount)}
          onCancel={dismiss}
        >
          <ErrorText message={error} />
        </ConfirmSheet>
      )}
    </>
  );
}
