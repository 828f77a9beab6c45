import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { modeCopy } from '../../constants/modeCopy';
import { undoCopy } from '../../constants/undoCopy';
import { bottleMl, formatAmount } from '../../constants/wording';
import { useUser } from '../../contexts/UserContext';
import { useBottle } from '../../hooks/useBottle';
import type { Checklist } from '../../hooks/useChecklist';
import { useProfile } from '../../hooks/useProfile';
import { latestDay } from '../../rules/days';
import type { Attempt } from '../../rules/model';
import { waterTaskOf } from '../../rules/modes';
import { ControlIcon } from '../Icon';
import { ListRow } from '../ListRow';
import { Menu } from '../Menu';

/** What can open over the checklist. */
export type Panel = 'menu' | 'targets' | 'bottle' | 'season';

interface TodayMenuProps {
  attempt: Attempt;
  checklist: Checklist;
  /** Puts another panel in the menu's place, or none. */
  onOpen(panel: Panel | null): void;
}

export function TodayMenu({
  attempt,
  checklist,
  onOpen,
}: TodayMenuProps): ReactElement {
  const navigation = useNavigation();
  const { profile } = useUser();
  const bottle = useBottle();
  const waitingMode = useProfile(({ waitingStart }) => waitingStart?.mode);
  const step = undoCopy(attempt, bottle.unit);
  const closingFirst = (act: () => void) => (): void => {
    onOpen(null);
    act();
  };

  return (
    <Menu onClose={() => onOpen(null)}>
      <ListRow
        title="Undo"
        detail={step?.action ?? 'Nothing to undo today'}
        disabled={!step}
        leading={<ControlIcon name="corner-up-left" />}
        onPress={closingFirst(() =>
          checklist.undo(latestDay(attempt).date, bottle.unit),
        )}
      />
      <ListRow
        title="Your targets"
        leading={<ControlIcon name="target" />}
        onPress={() => onOpen('targets')}
      />
      {waterTaskOf(attempt.rules) && (
        <ListRow
          title="Bottle size"
          trailing={formatAmount(bottleMl(bottle), bottle.unit)}
          leading={<ControlIcon name="droplet" />}
          onPress={() => onOpen('bottle')}
        />
      )}
      {attempt.mode === 'winter' && (
        <ListRow
          title="Your season"
          leading={<ControlIcon name="calendar" />}
          onPress={() => onOpen('season')}
        />
      )}
      <ListRow
        title="Read the rules"
        leading={<ControlIcon name="list" />}
        onPress={closingFirst(() =>
          navigation.navigate('ModeDetail', {
            mode: attempt.mode,
            rulesOnly: true,
          }),
        )}
      />
      <ListRow
        title="Start a new challenge"
        leading={<ControlIcon name="refresh-cw" />}
        onPress={closingFirst(() => navigation.navigate('ChooseMode'))}
      />
      {waitingMode && (
        <ListRow
          title={`Don’t start ${modeCopy[waitingMode].name}`}
          leading={<ControlIcon name="x" />}
          onPress={closingFirst(
            () => void profile.update({ waitingStart: undefined }),
          )}
        />
      )}
    </Menu>
  );
}
