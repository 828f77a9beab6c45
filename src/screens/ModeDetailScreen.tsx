import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { GroupedRows } from '../components/GroupedRows';
import { HourPicker } from '../components/HourPicker';
import { ListRow } from '../components/ListRow';
import { ModeRulesList } from '../components/modes/ModeRulesList';
import { StartButtons } from '../components/modes/StartButtons';
import { StartNotes } from '../components/modes/StartNotes';
import { Page } from '../components/Page';
import { modeCopy } from '../constants/modeCopy';
import { useUser } from '../contexts/UserContext';
import { useChallenge } from '../hooks/useChallenge';
import { useProfile } from '../hooks/useProfile';
import type { RootRoutes } from '../navigation/routes';
import { startOutlook } from '../rules/outlook';
import { formatDateRange } from '../constants/wording';
import { text } from '../styles/text';

export function ModeDetailScreen({
  route,
  navigation,
}: StackScreenProps<RootRoutes, 'ModeDetail'>): ReactElement {
  const { mode, rulesOnly } = route.params;
  const { profile } = useUser();
  const reminderHour = useProfile(stored => stored.reminderHour);
  const moment = useChallenge(state => state.moment);
  const outlook = startOutlook(mode, moment);

  return (
    <Page
      title={`${modeCopy[mode].name} mode`}
      eyebrow={
        rulesOnly
          ? undefined
          : formatDateRange(outlook.firstDate, outlook.lastDate)
      }
      onBack={navigation.goBack}
      footer={
        !rulesOnly && <StartButtons mode={mode} isLate={outlook.isLate} />
      }
    >
      <Text style={text.explanation}>{modeCopy[mode].pitch}</Text>
      {!rulesOnly && (
        <StartNotes mode={mode} outlook={outlook} moment={moment} />
      )}
      <ModeRulesList mode={mode} />
      <GroupedRows>
        <HourPicker
          hour={reminderHour}
          onChange={hour => void profile.update({ reminderHour: hour })}
        />
        <ListRow
          title="Each day closes at 03:00"
          detail="A tick after midnight still counts for the day before. Once a day has closed, it cannot be changed."
        />
      </GroupedRows>
    </Page>
  );
}
