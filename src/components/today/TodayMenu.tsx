import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '../../constants/theme';
import type { Checklist } from '../../hooks/useChecklist';
import { useOpenDay } from '../../hooks/useOpenDay';
import { usePageInsets } from '../../hooks/usePageInsets';
import type { DateKey } from '../../rules/calendar';
import { TASKS, type Mode } from '../../rules/modes';
import { counted } from '../../constants/wording';
import { Glass } from '../Glass';
import { GlassDisc } from '../GlassDisc';
import { ControlIcon } from '../Icon';
import { ListRow } from '../ListRow';

interface TodayMenuProps {
  mode: Mode;
  date: DateKey;
  checklist: Checklist;
}

function OpenMenu({
  mode,
  date,
  checklist,
  onClose,
}: TodayMenuProps & { onClose(): void }): ReactElement {
  const undo = useOpenDay((_, attempt) => attempt.undo) ?? [];
  const last = undo[undo.length - 1];
  const navigation = useNavigation();
  const { top } = usePageInsets();
  const closingFirst = (act: () => void) => (): void => {
    onClose();
    act();
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label="Menu"
      onRequestClose={onClose}
    >
      <Pressable
        role="button"
        aria-label="Close menu"
        style={StyleSheet.absoluteFill}
        onPress={onClose}
      />
      <Glass
        style={[styles.menu, { marginTop: top + sizes.disc + spacing.gutter }]}
      >
        <ListRow
          title="Undo"
          detail={
            last
              ? `${last.previousDone ? 'Tick' : 'Untick'} ${TASKS[last.task].label} · ${counted(undo.length, 'step')} back`
              : 'Nothing to undo today'
          }
          disabled={!last}
          leading={<ControlIcon name="corner-up-left" />}
          onPress={closingFirst(() => checklist.undo(date))}
        />
        <ListRow
          title="Read the rules"
          leading={<ControlIcon name="list" />}
          onPress={closingFirst(() =>
            navigation.navigate('ModeDetail', { mode, rulesOnly: true }),
          )}
        />
        <ListRow
          title="Start a new challenge"
          leading={<ControlIcon name="refresh-cw" />}
          onPress={closingFirst(() => navigation.navigate('ChooseMode'))}
        />
      </Glass>
    </Modal>
  );
}

export function TodayMenu(props: TodayMenuProps): ReactElement {
  // Tied to its date: a rollover closes it, and makes way for the missed-day sheet.
  const [openOn, setOpenOn] = useState<DateKey | null>(null);
  return (
    <>
      <GlassDisc
        icon="more-horizontal"
        label="Menu"
        onPress={() => setOpenOn(props.date)}
      />
      {openOn === props.date && (
        <OpenMenu {...props} onClose={() => setOpenOn(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  menu: {
    alignSelf: 'flex-end',
    width: sizes.menu,
    marginRight: spacing.gutter,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: radii.menu,
  },
});
