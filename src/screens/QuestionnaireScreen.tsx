import type { ReactElement } from 'react';
import { Page } from '../components/Page';

export function QuestionnaireScreen(): ReactElement {
  return <Page title="Questionnaire">{null}</Page>;
}
