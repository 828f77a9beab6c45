import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer, useRoute } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, BackHandler, Modal, Text } from 'react-native';
import { ErrorText } from '../../src/components/account/ErrorText';
import { Banner } from '../../src/components/Banner';
import { OverlayHost } from '../../src/components/Overlay';
import { Sheet } from '../../src/components/Sheet';
import { hues } from '../../src/constants/theme';

jest.useFakeTimers();
const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
beforeEach(() => announce.mockClear());
const settle = () => act(() => jest.advanceTimersByTimeAsync(500));

function Closable({
  label,
  children,
}: {
  label: string;
  children?: ReactNode;
}) {
  const [open, setOpen] = useState(true);
  if (!open) return null;
  return (
    <Sheet label={label} buttons={children} onDismiss={() => setOpen(false)}>
      <Text>{label}</Text>
    </Sheet>
  );
}

const page = (missed: boolean) => (
  <OverlayHost>
    <Text>The page</Text>
    {missed && <Closable label="Missed day" />}
    <Closable label="Delete photo" />
  </OverlayHost>
);
const texts = () => screen.getAllByText(/\w/).map(text => text.props.children);

test('a sheet that arrives over another waits its turn, and the page is hidden from screen readers', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const pressBack = () =>
    act(async () => expect(listen.mock.lastCall?.[1]({} as never)).toBe(true));
  render(page(false));
  screen.rerender(page(true));
  await settle();
  expect(texts()).toEqual(['Delete photo']);
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();

  await pressBack();
  expect(texts()).toEqual(['Missed day']);
  fireEvent(screen.getByText('Missed day'), 'accessibilityEscape');
  expect(texts()).toEqual(['The page']);
  expect(announce.mock.calls).toEqual([['Delete photo'], ['Missed day']]);
});

test('a sheet’s children know the screen that opened it', async () => {
  const Tabs = createBottomTabNavigator();
  const RouteName = () => <Text>{useRoute().name}</Text>;
  const Screen = () => (
    <Closable label="Sheet">
      <RouteName />
    </Closable>
  );
  render(
    <NavigationContainer>
      <OverlayHost>
        <Tabs.Navigator screenOptions={{ headerShown: false }}>
          <Tabs.Screen name="Camera" component={Screen} />
        </Tabs.Navigator>
      </OverlayHost>
    </NavigationContainer>,
  );
  await settle();
  expect(texts()).toEqual(['Sheet', 'Camera']);
});

test('a screen reader hears an alert and an error once each, and no quiet banner', () => {
  const notices = () => (
    <>
      <Banner
        alert
        hue={hues.red}
        icon="alert"
        title="Not saved"
        detail="No room"
      />
      <Banner hue={hues.blue} icon="alert" title="Paused" />
      <ErrorText message="Wrong code" />
    </>
  );
  render(notices());
  screen.rerender(notices());
  expect(announce.mock.calls).toEqual([['Not saved. No room'], ['Wrong code']]);
});
