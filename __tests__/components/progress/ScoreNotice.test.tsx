import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { DIM, scored } from '../../../samples/sampleScores';
import { ScoreNotice } from '../../../src/components/progress/ScoreNotice';
import { UserContext } from '../../../src/contexts/UserContext';
import { latestDay } from '../../../src/rules/days';
import type { Attempt } from '../../../src/rules/model';
import type { UserData } from '../../../src/store/userData';
import { latestOf } from '../../support/challengeRig';
import { attemptWith, SyncRig } from '../../support/syncRig';

jest.mock('../../../src/components/Icon', () => ({ SubjectIcon: () => null }));

test.each<[string, Attempt]>([
  ['Today’s score is ready', scored(attemptWith('ccccp'))],
  ['Take today’s photo again', scored(attemptWith('ccccp'), { 5: DIM })],
  ['Score waiting for connection', attemptWith('ccccp')],
])('“%s” is not redrawn by a checklist tap', async (title, attempt) => {
  const { phone, sync } = new SyncRig(attempt);
  const challenge = await phone.open();
  sync.state.setState({ waitingForConnection: true });
  const onRender = jest.fn();
  render(
    <NavigationContainer>
      <UserContext value={{ challenge, sync } as UserData}>
        <Profiler id="notice" onRender={onRender}>
          <ScoreNotice />
        </Profiler>
      </UserContext>
    </NavigationContainer>,
  );
  expect(await screen.findByText(title)).toBeTruthy();

  onRender.mockClear();
  await act(
    async () => void challenge.toggle(latestDay(attempt).date, 'workout'),
  );
  expect(latestDay(latestOf(challenge)).done).toContain('workout');
  expect(onRender).not.toHaveBeenCalled();
});
