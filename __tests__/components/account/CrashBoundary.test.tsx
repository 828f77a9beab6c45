import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { CrashBoundary } from '../../../src/components/account/CrashBoundary';

test('a screen that crashes is reported, and shows a way back', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const fault = new Error('A fault.');
  const onError = jest.fn();
  let broken = true;
  function Screen() {
    if (broken) throw fault;
    return <Text>Today</Text>;
  }

  render(
    <CrashBoundary onError={onError}>
      <Screen />
    </CrashBoundary>,
  );
  expect(onError).toHaveBeenCalledWith(fault);

  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Back to the start' }));
  expect(screen.getByText('Today')).toBeOnTheScreen();
});
