import { useState, type ReactElement } from 'react';
import { StyleSheet, Text, TextInput, View } from 'react-native';
import { refusalCopy } from '../../constants/refusalCopy';
import { hues, palette, radii, sizes, spacing } from '../../constants/theme';
import { formatDate } from '../../constants/wording';
import { useUser } from '../../contexts/UserContext';
import { useChallenge } from '../../hooks/useChallenge';
import { useOpenDay, useUnsaved } from '../../hooks/useOpenDay';
import type { DateKey } from '../../rules/calendar';
import { LONGEST_NOTE, type Refusal } from '../../rules/checklist';
import { dayOn } from '../../rules/days';
import { latestAttempt } from '../../store/challenge/challengeState';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import { Banner } from '../Banner';
import { CapsuleButton } from '../CapsuleButton';
import { ControlIcon } from '../Icon';
import { Sheet } from '../Sheet';
import { Touchable } from '../Touchable';

export function NoteRow({ onPress }: { onPress(): void }): ReactElement {
  const note = useOpenDay(day => day.note);
  return (
    <Touchable
      aria-label={note ? `Note: ${note}` : undefined}
      onPress={onPress}
      style={[surfaces.row, styles.row]}
    >
      <View style={styles.icon}>
        <ControlIcon name="edit-3" size={20} color={palette.secondary} />
      </View>
      <Text style={[note ? styles.note : text.explanation, surfaces.rest]}>
        {note ?? 'Add a note'}
      </Text>
    </Touchable>
  );
}

function closedDetail(stored: string, typed: string): string {
  if (stored.trim() !== typed.trim())
    return 'Your last change came too late, and is not saved. You can still copy it from here.';
  return stored ? 'Your note is saved with it.' : 'It has no note.';
}

function NoteField({ date }: { date: DateKey }): ReactElement {
  const { challenge } = useUser();
  const stored = useChallenge(state => {
    const attempt = latestAttempt(state);
    return (attempt && dayOn(attempt, date)?.note) ?? '';
  });
  const closed = useOpenDay(day => day.date) !== date;
  const unsaved = useUnsaved();
  const [typed, setTyped] = useState(stored);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  // A browser would put the caret before the text. Once placed, it is the user's.
  const [caret, setCaret] = useState<
    { start: number; end: number } | undefined
  >({ start: stored.length, end: stored.length });

  function write(next: string): void {
    setCaret(undefined);
    setTyped(next);
    setRefusal(challenge.writeNote(date, next));
  }

  let trouble: { title: string; detail: string } | undefined;
  if (unsaved) {
    trouble = {
      title: 'Not saved yet',
      detail: 'Storage may be full. Free some space and keep the app open.',
    };
  } else if (closed) {
    trouble = {
      title: `${formatDate(date, 'weekday')} has closed`,
      detail: closedDetail(stored, typed),
    };
  } else if (refusal) {
    trouble = { title: 'Not saved', detail: refusalCopy[refusal] };
  }

  return (
    <View style={styles.field}>
      <View style={[surfaces.row, styles.heading]}>
        <Text
          role="heading"
          aria-level={2}
          style={[text.section, surfaces.rest]}
        >
          {`${formatDate(date, 'weekday')}’s note`}
        </Text>
        <Text style={text.caption}>{`${typed.length}/${LONGEST_NOTE}`}</Text>
      </View>
      {trouble && (
        <Banner alert hue={hues.orange} icon="alert-circle" {...trouble} />
      )}
      {/* It stays editable after the day closes, because Android cannot copy from a read-only field. */}
      <TextInput
        autoFocus
        multiline
        aria-label="Note"
        placeholder="How did it go? Saved as you type."
        maxLength={LONGEST_NOTE}
        value={typed}
        selection={caret}
        onSelectionChange={() => setCaret(undefined)}
        onChangeText={write}
        keyboardAppearance="dark"
        placeholderTextColor={palette.secondaryBright}
        selectionColor={palette.accent}
        style={[text.body, styles.input]}
      />
    </View>
  );
}

/** The note of `date`, saved at each keystroke. If that day closes meanwhile, the sheet stays and says so. */
export function NoteSheet({
  date,
  onClose,
}: {
  date: DateKey;
  onClose(): void;
}): ReactElement {
  return (
    <Sheet
      label="Note for the day"
      onDismiss={onClose}
      buttons={<CapsuleButton label="Done" onPress={onClose} />}
    >
      <NoteField date={date} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touch,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 6,
  },
  icon: { width: 28, alignItems: 'center' },
  note: { fontSize: 15, color: palette.text },
  field: { gap: spacing.betweenCards },
  heading: { alignItems: 'baseline' },
  input: {
    // Fixed, so that a long note scrolls inside it and the caret stays above the keyboard.
    height: 132,
    padding: spacing.betweenCards,
    paddingTop: spacing.betweenCards,
    borderRadius: radii.tile,
    backgroundColor: palette.raised,
    textAlignVertical: 'top',
  },
});
