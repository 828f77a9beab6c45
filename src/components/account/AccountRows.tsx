import { useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { displayEmail } from '../../../contract/email';
import { hues } from '../../constants/theme';
import { useSession } from '../../contexts/SessionContext';
import { useUser } from '../../contexts/UserContext';
import { useLockedDelete } from '../../hooks/usePhotoLock';
import { useRequest } from '../../hooks/useRequest';
import { CapsuleButton } from '../CapsuleButton';
import { ConfirmSheet } from '../ConfirmSheet';
import { Explainer } from '../Explainer';
import { GroupedRows } from '../GroupedRows';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { historyOnPhone } from '../sync/syncCopy';
import { ErrorText } from './ErrorText';

/** The signed-in address, Sign out and Delete account. `children` are further rows, under the address. */
export function AccountRows({
  children,
}: {
  children?: ReactNode;
}): ReactElement {
  const session = useSession();
  const { challenge, sync } = useUser();
  const email = useStore(session.state, state =>
    state.status === 'signedIn' ? state.email : '',
  );
  const [sheet, setSheet] = useState<
    'delete' | 'unsent' | 'unconfirmed' | null
  >(null);
  const { busy, error, setError, run } = useRequest<'delete' | 'signOut'>();
  const deleteAccount = useLockedDelete(() =>
    run('delete', session.deleteAccount),
  );

  async function signOut(): Promise<void> {
    if (session.isDeletionUnconfirmed()) await session.settleDeletion();
    if (session.isDeletionUnconfirmed()) return setSheet('unconfirmed');
    if (await sync.sendWaiting()) await session.signOut();
    else setSheet('unsent');
  }

  function dismiss(): void {
    // The request cannot be taken back, so the sheet stays until it is answered.
    if (busy) return;
    setError(null);
    setSheet(null);
  }

  return (
    <>
      <GroupedRows>
        <ListRow title="Signed in as" detail={displayEmail(email)} />
        {children}
        <ListRow
          title="Sign out"
          detail={
            busy === 'signOut'
              ? 'Sending your changes…'
              : 'Your days and photos stay here for your return'
          }
          onPress={() => run('signOut', signOut)}
        />
      </GroupedRows>
      <GroupedRows>
        <ListRow
          destructive
          title="Delete account"
          onPress={() => setSheet('delete')}
        />
      </GroupedRows>
      {sheet === 'delete' && (
        <ConfirmSheet
          icon="account-remove"
          title="Delete your account?"
          lines={[
            `${historyOnPhone(challenge.state.getState().attempts)} Your notes, scores and settings go too, from the server and from this phone. This cannot be undone.`,
            'A store subscription is cancelled separately. Until then its billing continues.',
          ]}
          confirmLabel="Delete everything"
          busy={busy !== null}
          onConfirm={deleteAccount}
          onCancel={dismiss}
        >
          <ErrorText message={error} />
        </ConfirmSheet>
      )}
      {sheet === 'unconfirmed' && (
        <ConfirmSheet
          icon="account-question"
          title="Finish deleting?"
          lines={[
            'The server has not confirmed your delete, so the account may be gone already. Signing out erases your days and photos from this phone too.',
          ]}
          confirmLabel="Erase and sign out"
          busy={busy !== null}
          onConfirm={() => run('signOut', session.signOut)}
          onCancel={dismiss}
        />
      )}
      {sheet === 'unsent' && (
        <Sheet
          label="Changes are waiting"
          onDismiss={dismiss}
          buttons={
            <>
              <CapsuleButton label="Stay signed in" onPress={dismiss} />
              <CapsuleButton
                look="quiet"
                label="Sign out anyway"
                onPress={() => run('signOut', session.signOut)}
              />
            </>
          }
        >
          <Explainer
            icon="cloud-off-outline"
            hue={hues.orange}
            title="Changes are waiting"
            lines={[
              'Your latest changes have not reached your account. They stay on this phone, and are sent when you next sign in here.',
            ]}
          />
        </Sheet>
      )}
    </>
  );
}
