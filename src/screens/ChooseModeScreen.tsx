import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { CapsuleButton } from '../components/CapsuleButton';
import { ModeChoice } from '../components/modes/ModeChoice';
import { Page } from '../components/Page';
import { SectionTitle } from '../components/SectionTitle';
import { modeCopy } from '../constants/modeCopy';
import { useProfile } from '../hooks/useProfile';
import type { RootRoutes } from '../navigation/routes';
import { MODE_KEYS, type Mode } from '../rules/modes';
import { recommendMode } from '../rules/recommendation';

export function ChooseModeScreen({
  navigation,
}: StackScreenProps<RootRoutes, 'ChooseMode'>): ReactElement {
  const answers = useProfile(profile => profile.questionnaire?.answers);
  const recommended = answers && recommendMode(answers);
  const open = (mode: Mode) => (): void =>
    navigation.navigate('ModeDetail', { mode });

  return (
    <Page title="Choose a mode" onBack={navigation.goBack}>
      {recommended && (
        <>
          <SectionTitle>{`We recommend ${modeCopy[recommended.mode].name}`}</SectionTitle>
          <ModeChoice {...recommended} onPress={open(recommended.mode)} />
          <SectionTitle>Or choose another</SectionTitle>
        </>
      )}
      {MODE_KEYS.filter(mode => mode !== recommended?.mode).map(mode => (
        <ModeChoice key={mode} mode={mode} onPress={open(mode)} />
      ))}
      <CapsuleButton
        look="quiet"
        label={recommended ? 'Answer the questions again' : 'Help me choose'}
        onPress={() => navigation.push('Questionnaire')}
      />
    </Page>
  );
}
