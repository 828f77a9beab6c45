import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useUser } from '../../contexts/UserContext';
import { useChallenge } from '../../hooks/useChallenge';
import { useSync } from '../../hooks/useSync';
import { ListRow } from '../ListRow';
import { accountStatus } from './syncCopy';

export function AccountStatusRow(): ReactElement {
  const { link, sync } = useUser();
  const unsent = useSync(state => state.unsent);
  const heldBackBy = useSync(state => state.heldBackBy);
  const savedAt = useStore(link.state, state => state.savedAt);
  const moment = useChallenge(state => state.moment);
  const status = accountStatus({ unsent, heldBackBy }, savedAt, moment);
  return unsent ? (
    <ListRow {...status} trailing="Send now" onPress={sync.tryNow} />
  ) : (
    <ListRow {...status} />
  );
}
