import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { CapsuleButton } from '../../src/components/CapsuleButton';
import { Menu } from '../../src/components/Menu';
import { OverlayHost } from '../../src/components/Overlay';
import { Touchable } from '../../src/components/Touchable';

jest.mock('@callstack/liquid-glass', () => ({ isLiquidGlassSupported: false }));
jest.useFakeTimers();

let acted: string[];
beforeEach(() => {
  acted = [];
  jest.advanceTimersByTime(1000);
});

function Control({
  name,
  ...props
}: { name: string } & ComponentProps<typeof Touchable>) {
  return (
    <Touchable aria-label={name} onPress={() => acted.push(name)} {...props} />
  );
}

/** A finger at height `y`, on a control that reaches 15 points to each side of it. */
function tap(name: string, y: number, timestamp = performance.now()) {
  const box = { left: 0, right: 100, top: y - 15, bottom: y + 15 };
  fireEvent.press(screen.getByRole('button', { name }), {
    nativeEvent: { pageX: 50, pageY: y, timestamp },
    currentTarget: { getBoundingClientRect: () => box },
  });
}

test('a double tap is one action, until half a second has passed', () => {
  render(<Control name="Next" />);
  tap('Next', 100);
  jest.advanceTimersByTime(499);
  tap('Next', 120);
  expect(acted).toEqual(['Next']);
  jest.advanceTimersByTime(1);
  tap('Next', 100);
  expect(acted).toEqual(['Next', 'Next']);
});

test('a second tap that a busy phone handles late is still a second tap', () => {
  render(<Control name="Next" />);
  const at = performance.now();
  tap('Next', 100, at);
  jest.advanceTimersByTime(900);
  tap('Next', 100, at + 150);
  expect(acted).toEqual(['Next']);
});

test('every tap on a repeatable control counts', () => {
  render(<Control name="Previous" repeatable />);
  tap('Previous', 100);
  tap('Previous', 100);
  expect(acted).toEqual(['Previous', 'Previous']);
});

describe('another control', () => {
  const pair = (second: boolean, menu = false) => (
    <OverlayHost>
      <Control name="First" />
      {second && <Control name="Second" />}
      {menu && <Menu onClose={() => {}}>{null}</Menu>}
    </OverlayHost>
  );

  test('acts at once if it stood beside the first', () => {
    render(pair(true));
    tap('First', 100);
    tap('Second', 130);
    expect(acted).toEqual(['First', 'Second']);
  });

  test('does not act if it has moved under the finger', () => {
    render(pair(true));
    tap('First', 100);
    tap('Second', 105);
    expect(acted).toEqual(['First']);
  });

  test('that has just appeared acts only beyond a finger’s width', () => {
    render(pair(false));
    tap('First', 100);
    screen.rerender(pair(true));
    tap('Second', 144);
    expect(acted).toEqual(['First']);
    tap('Second', 145);
    expect(acted).toEqual(['First', 'Second']);
  });

  test('does not act if a closing menu has uncovered it', () => {
    render(pair(true, true));
    tap('Close menu', 100);
    screen.rerender(pair(true, false));
    tap('Second', 130);
    expect(acted).toEqual([]);
  });
});

describe('a destructive button', () => {
  beforeEach(() => {
    render(
      <CapsuleButton
        look="destructive"
        label="Delete"
        onPress={() => acted.push('Delete')}
      />,
    );
  });

  test('takes no tap for its first half second', () => {
    jest.advanceTimersByTime(499);
    tap('Delete', 400);
    expect(acted).toEqual([]);
    jest.advanceTimersByTime(1);
    tap('Delete', 400);
    expect(acted).toEqual(['Delete']);
  });

  test('takes a screen reader’s press, which has no position', () => {
    fireEvent.press(screen.getByRole('button'), { nativeEvent: {} });
    expect(acted).toEqual(['Delete']);
  });
});
