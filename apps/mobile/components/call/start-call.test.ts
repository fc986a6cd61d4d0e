import { AppState, Platform, type AppStateStatus } from 'react-native';
import { androidService } from '@/testing/android-service';
import { phone } from '@/testing/webrtc';
import { startCall } from './start-call';

jest.mock('./seat', () => ({ takeSeat: () => ({ sync() {}, syncIfOlderThan() {}, leave() {} }) }));

const isAndroid = Platform.OS === 'android';
const join = () => startCall('visit', 'patient', () => undefined);
const settle = () => jest.advanceTimersByTimeAsync(100);

async function appBecomes(status: AppStateStatus) {
  jest.mocked(AppState.addEventListener).mock.lastCall![1](status);
  await settle();
}

beforeEach(() => {
  jest.useFakeTimers();
  phone.reset();
  androidService.starts = [];
});

test('on Android, one foreground service lasts for the whole call', async () => {
  const call = join();
  await settle();
  await appBecomes('background');
  expect(androidService.isRunning).toBe(isAndroid);
  await appBecomes('active');
  const started = { taskTitle: 'Online consultation', foregroundServiceType: ['microphone'] };
  expect(androidService.starts).toMatchObject(isAndroid ? [started] : []);
  call.leave();
  await settle();
  expect(androidService.isRunning).toBe(false);
});

test('a call that ends while the service is starting leaves none running', async () => {
  const call = join();
  await jest.advanceTimersByTimeAsync(1);
  expect(androidService.starts).toHaveLength(isAndroid ? 1 : 0);
  call.leave();
  await settle();
  expect(androidService.isRunning).toBe(false);
});

// Android 14 throws on a native thread for either.
test('it starts neither without the microphone nor in the background', async () => {
  phone.refused = ['audio'];
  const call = join();
  await settle();
  await appBecomes('background');
  phone.refused = [];
  call.retryDevices();
  await settle();
  expect(androidService.starts).toEqual([]);
  await appBecomes('active');
  expect(androidService.isRunning).toBe(isAndroid);
  call.leave();
  await settle();
});
