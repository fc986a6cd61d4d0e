import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Linking,
  Platform,
  StyleSheet,
} from 'react-native';
import '@/lib/i18n';
import { BankPage } from './BankPage';

// The web view's own JavaScript runs here, over a stand-in for its native module.
const mockDecide = jest.fn();
jest.mock('react-native-webview', () => jest.requireActual('react-native-webview'));
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  __esModule: true,
  default: { shouldStartLoadWithLockIdentifier: (allowed: boolean) => mockDecide(allowed) },
}));

const page = () => screen.queryByTestId('bank-page');
const send = (event: string, nativeEvent = {}) => page().props[event]({ nativeEvent });

/** Gives whether the address may load. Android calls every frame the top one. */
function navigate(url: string) {
  act(() => send('onShouldStartLoadWithRequest', { url, lockIdentifier: 1, isTopFrame: true }));
  return mockDecide.mock.lastCall[0];
}

beforeEach(async () => {
  render(<BankPage url="https://bank.invalid/pay" onClose={jest.fn()} />);
  // The icons load their font.
  await act(async () => {});
});

test('a frame that is not secure is refused, and the page stays', () => {
  expect(navigate('https://issuer.invalid/3ds')).toBe(true);
  expect(navigate('about:blank')).toBe(true);
  expect(navigate('http://tracker.invalid/pixel')).toBe(false);
  expect(page()).toBeOnTheScreen();
  expect(screen.getByText(/part of this page was not secure/)).toBeOnTheScreen();
});

test('a bank app’s link opens only when the user taps, and the page stays', () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  expect(navigate('examplebank://confirm/42')).toBe(false);
  expect(openURL).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'Open the app' }));
  expect(openURL).toHaveBeenCalledWith('examplebank://confirm/42');
  expect(page()).toBeOnTheScreen();
});

test.each(['file:///data/cache', 'JavaScript:alert(1)', 'content://contacts'])(
  '%s is not offered as an app',
  (address) => {
    expect(navigate(address)).toBe(false);
    expect(screen.queryByText('Open the app')).toBeNull();
  },
);

test('a page that the phone has killed can be opened again', () => {
  act(() => send(Platform.OS === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone'));
  expect(page()).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(page()).toBeOnTheScreen();
});

test('the card fields stay above Android’s keyboard', async () => {
  const frame = screen.UNSAFE_getByType(KeyboardAvoidingView).children[0];
  const layout = { x: 0, y: 0, width: 390, height: 800 };
  await act(() => frame.props.onLayout({ persist() {}, nativeEvent: { layout } }));
  await act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500, height: 300 } }),
  );
  const { style } = screen.UNSAFE_getByType(KeyboardAvoidingView).children[0].props;
  expect(StyleSheet.flatten(style).paddingBottom).toBe(Platform.OS === 'android' ? 300 : 0);
});
