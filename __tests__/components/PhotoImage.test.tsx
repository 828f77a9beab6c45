import '../support/fakePhone';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { PhotoImage } from '../../src/components/PhotoImage';
import { UserContext } from '../../src/contexts/UserContext';
import type { OpenedPhoto } from '../../src/services/photos/photoFiles';
import type { UserData } from '../../src/store/userData';

function showPhoto(first: string, elsewhere = false) {
  const waiting = new Map<string, (opened: OpenedPhoto | null) => void>();
  const released: string[] = [];
  const open = (file: string, size: string) =>
    new Promise(resolve => waiting.set(`${size}/${file}`, resolve));
  const lock = { state: createStore(() => ({ locked: false })) };
  const user = { photoFiles: { open }, lock } as unknown as UserData;
  const photo = (file: string) => (
    <UserContext value={user}>
      <PhotoImage
        file={file}
        size="thumbnail"
        label="Day 1"
        elsewhere={elsewhere}
      />
    </UserContext>
  );
  render(photo(first));
  return {
    released,
    waiting,
    change: (file: string) => screen.rerender(photo(file)),
    opens: (file: string, exists = true) =>
      act(async () =>
        waiting.get(`thumbnail/${file}`)!(
          exists ? { uri: file, release: () => released.push(file) } : null,
        ),
      ),
  };
}

const picture = () => screen.queryByLabelText('Day 1');

test('one file never shows for another, and each is released', async () => {
  const { change, opens, released } = showPhoto('first');
  await opens('first');
  expect(picture()?.props).toMatchObject({
    source: { uri: 'first' },
    cachePolicy: 'memory',
  });

  change('slow');
  expect(picture()).toBeNull();
  change('last');
  await opens('last');
  await opens('slow');
  expect(picture()?.props.source).toEqual({ uri: 'last' });
  expect(released).toEqual(['first', 'slow']);
});

test('a missing file and a damaged one show the placeholder, and the next photo does not', async () => {
  const { change, opens } = showPhoto('missing');
  await opens('missing', false);
  expect(screen.getByLabelText('Photo missing')).toBeTruthy();

  change('damaged');
  await opens('damaged');
  fireEvent(picture()!, 'error');
  expect(screen.getByLabelText('Photo missing')).toBeTruthy();

  change('sound');
  await opens('sound');
  expect(screen.queryByLabelText('Photo missing')).toBeNull();
});

test('a photo on another phone says so, and opens no file', () => {
  const { waiting } = showPhoto('far away', true);
  expect(screen.getByLabelText('Photo on another phone')).toBeTruthy();
  expect(waiting.size).toBe(0);
});
