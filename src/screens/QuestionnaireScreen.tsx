import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { ChoiceCard, ChoiceGroup } from '../components/account/ChoiceCard';
import { QuestionHeader } from '../components/account/QuestionHeader';
import { CapsuleButton } from '../components/CapsuleButton';
import { Page } from '../components/Page';
import { useBottle } from '../hooks/useBottle';
import { useQuestionnaire } from '../hooks/useQuestionnaire';
import type { RootRoutes } from '../navigation/routes';
import { QUESTIONS } from '../rules/questions';
import { text } from '../styles/text';

export function QuestionnaireScreen({
  navigation,
}: StackScreenProps<RootRoutes, 'Questionnaire'>): ReactElement {
  const { question, number, isLast, answer, choose, next } = useQuestionnaire();
  const { unit } = useBottle();
  const { prompt } = QUESTIONS[question];
  const choices =
    question === 'water' && unit === 'oz'
      ? QUESTIONS.water.choicesInOunces
      : QUESTIONS[question].choices;
  return (
    <Page
      footer={
        <CapsuleButton
          label={isLast ? 'See my mode' : 'Next'}
          disabled={answer === undefined}
          onPress={next}
        />
      }
    >
      <QuestionHeader
        number={number}
        prompt={prompt}
        onBack={navigation.goBack}
      />
      <ChoiceGroup label={prompt}>
        {Object.entries(choices).map(([key, label]) => (
          <ChoiceCard
            key={key}
            selected={key === answer}
            onPress={() => choose(key)}
          >
            <Text style={text.row}>{label}</Text>
          </ChoiceCard>
        ))}
      </ChoiceGroup>
    </Page>
  );
}
