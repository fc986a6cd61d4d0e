import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Pressable, TapShield } from './taps';

const onPress = jest.fn();
const tap = (pageX?: number, pageY?: number) =>
  fireEvent.press(screen.getByRole('button'), { nativeEvent: { pageX, pageY } });
const shield = () => screen.queryByTestId('tap-shield', { includeHiddenElements: true });

beforeEach(() => {
  jest.useFakeTimers();
  onPress.mockClear();
  render(
    <>
      <Pressable role="button" onPress={onPress} />
      <TapShield />
    </>,
  );
});
afterEach(() => act(() => jest.runOnlyPendingTimers()));

test('a second tap that slips past the shield is ignored, and a later one is not', () => {
  tap(200, 700);
  expect(shield()).toHaveStyle({ left: 168, top: 668, width: 64, height: 64 });
  act(() => jest.advanceTimersByTime(500));
  tap(210, 690);
  expect(onPress).toHaveBeenCalledTimes(1);
  act(() => jest.advanceTimersByTime(200));
  expect(shield()).toBeNull();
  tap(200, 700);
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a tap elsewhere, and a press by screen reader, work at once', () => {
  tap(200, 700);
  tap(200, 600);
  tap();
  tap();
  expect(onPress).toHaveBeenCalledTimes(4);
});
