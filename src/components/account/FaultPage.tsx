import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CapsuleButton } from '../CapsuleButton';
import { Explainer, type ExplainerProps } from '../Explainer';
import { Page } from '../Page';

interface FaultPageProps extends ExplainerProps {
  action: string;
  onPress(): void;
}

/** Takes the place of the whole app, with one way back. */
export function FaultPage({
  action,
  onPress,
  ...explainer
}: FaultPageProps): ReactElement {
  return (
    <Page
      contentStyle={styles.content}
      footer={<CapsuleButton label={action} onPress={onPress} />}
    >
      <Explainer {...explainer} />
    </Page>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
