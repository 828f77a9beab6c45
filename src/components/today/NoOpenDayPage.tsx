import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { hues } from '../../constants/theme';
import { useChallenge } from '../../hooks/useChallenge';
import { challengeDate } from '../../rules/wallClock';
import { formatDate } from '../../constants/wording';
import {
  latestAttempt,
  unreadableLatest,
} from '../../store/challenge/challengeState';
import { surfaces } from '../../styles/surfaces';
import { LapseWarning } from '../account/LapseWarning';
import { CapsuleButton } from '../CapsuleButton';
import { Explainer } from '../Explainer';
import { Page } from '../Page';
import { unreadableCopy } from '../unreadableCopy';
import { AttemptRecap } from './AttemptRecap';
import { RestartButtons } from './RestartButtons';

/** Today without a checklist: the last attempt has ended, cannot be read, or there is none. */
export function NoOpenDayPage(): ReactElement {
  const attempt = useChallenge(latestAttempt);
  const unreadable = useChallenge(unreadableLatest);
  const moment = useChallenge(state => state.moment);
  const navigation = useNavigation();
  const header = {
    title: 'Today',
    eyebrow: formatDate(challengeDate(moment), 'long'),
  };

  if (attempt) {
    return (
      <Page
        {...header}
        footer={<RestartButtons key={attempt.id} mode={attempt.mode} />}
      >
        <LapseWarning />
        <AttemptRecap attempt={attempt} />
      </Page>
    );
  }
  return (
    <Page
      {...header}
      footer={
        unreadable ? (
          <CapsuleButton
            look="secondary"
            label="Start a new challenge"
            onPress={() => navigation.navigate('ChooseMode')}
          />
        ) : (
          <CapsuleButton
            label="Find my mode"
            onPress={() => navigation.navigate('Questionnaire')}
          />
        )
      }
    >
      <LapseWarning />
      <View style={surfaces.middle}>
        {unreadable ? (
          <Explainer
            icon="file-alert"
            hue={hues.orange}
            title="Your latest attempt can’t be opened"
            lines={[unreadableCopy[unreadable.cause]]}
          />
        ) : (
          <Explainer
            icon="flag-checkered"
            hue={hues.lime}
            title="No challenge yet"
            lines={[
              'Answer six quick questions and pick a mode. Its daily checklist will be here.',
            ]}
          />
        )}
      </View>
    </Page>
  );
}
