import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { CapsuleButton } from '../components/CapsuleButton';
import { Page } from '../components/Page';
import { AttemptRecap } from '../components/today/AttemptRecap';
import { useAttempt } from '../hooks/useAttempt';
import type { RootRoutes } from '../navigation/routes';
import { comparablePhotos } from '../rules/comparison';
import { surfaces } from '../styles/surfaces';

export function FinishScreen({
  route,
  navigation,
}: StackScreenProps<RootRoutes, 'Finish'>): ReactElement {
  const attempt = useAttempt(route.params.attemptId);
  return (
    <Page
      contentStyle={surfaces.middle}
      footer={
        <>
          <CapsuleButton label="Done" onPress={navigation.goBack} />
          {attempt && comparablePhotos(attempt) && (
            <CapsuleButton
              look="secondary"
              label="Compare photos"
              onPress={() => navigation.navigate('Compare', route.params)}
            />
          )}
        </>
      }
    >
      {attempt && <AttemptRecap attempt={attempt} />}
    </Page>
  );
}
