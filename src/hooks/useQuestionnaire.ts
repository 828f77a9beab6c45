import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useUser } from '../contexts/UserContext';
import {
  QUESTION_KEYS,
  seasonAnswer,
  type Answers,
  type QuestionKey,
} from '../rules/questions';
import { challengeDate } from '../rules/wallClock';
import { saveAnswers } from '../store/account/starting';

export interface QuestionnaireFlow {
  question: QuestionKey;
  /** From 1. */
  number: number;
  isLast: boolean;
  answer: string | undefined;
  choose(answer: string): void;
  next(): void;
}

export function useQuestionnaire(): QuestionnaireFlow {
  const user = useUser();
  const navigation = useNavigation();
  const [index, setIndex] = useState(0);
  const [answers, setAnswers] = useState<Answers>(() => ({
    ...user.profile.state.getState().questionnaire?.answers,
    season: seasonAnswer(challengeDate(user.challenge.state.getState().moment)),
  }));
  const question = QUESTION_KEYS[index] ?? 'training';
  const isLast = index === QUESTION_KEYS.length - 1;

  // Back, on screen or Android's own, is to the question before.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (index === 0 || event.data.action.type !== 'GO_BACK') return;
        event.preventDefault();
        setIndex(index - 1);
      }),
    [navigation, index],
  );

  return {
    question,
    number: index + 1,
    isLast,
    answer: answers[question],
    choose: answer => setAnswers({ ...answers, [question]: answer }),
    next() {
      if (!isLast) return setIndex(index + 1);
      saveAnswers(user, answers);
      navigation.navigate('ChooseMode', undefined, { pop: true });
    },
  };
}
