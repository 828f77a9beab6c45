import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { QuestionHeader } from '../../../src/components/account/QuestionHeader';
import { HourPicker } from '../../../src/components/HourPicker';

jest.mock('../../../src/hooks/useIconSets', () => ({
  useIconSets: () => null,
}));

test('the next question is read out', () => {
  const header = (number: number, prompt: string) => (
    <QuestionHeader number={number} prompt={prompt} onBack={() => {}} />
  );
  render(header(1, 'First?'));
  screen.rerender(header(2, 'Second?'));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Second?',
  );
});

test('the iOS hour wheel keeps its label, and gives the hour that was picked', () => {
  const onChange = jest.fn();
  render(<HourPicker hour={19} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: /^Daily reminder/ }));
  fireEvent(screen.getByLabelText('Reminder hour'), 'change', {
    nativeEvent: { newValue: 22, newIndex: 22 },
  });
  expect(onChange).toHaveBeenCalledWith(1);
});
