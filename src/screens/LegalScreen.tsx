import type { StackScreenProps } from '@react-navigation/stack';
import { Fragment, type ReactElement } from 'react';
import { Text } from 'react-native';
import { Page } from '../components/Page';
import { SectionTitle } from '../components/SectionTitle';
import { legalCopy } from '../constants/legalCopy';
import type { RootRoutes } from '../navigation/routes';
import { text } from '../styles/text';

export function LegalScreen({
  navigation,
  route,
}: StackScreenProps<RootRoutes, 'Legal'>): ReactElement {
  const { title, sections } = legalCopy[route.params.page];
  return (
    <Page title={title} onBack={navigation.goBack}>
      {Object.entries(sections).map(([heading, paragraph]) => (
        <Fragment key={heading}>
          <SectionTitle>{heading}</SectionTitle>
          <Text style={text.explanationBright}>{paragraph}</Text>
        </Fragment>
      ))}
    </Page>
  );
}
