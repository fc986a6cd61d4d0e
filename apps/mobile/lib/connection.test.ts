// NetInfo's own JavaScript runs here, over a stand-in for its native module.
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo'),
);
jest.mock('@react-native-community/netinfo/lib/commonjs/internal/nativeModule', () => ({
  __esModule: true,
  default: {
    getCurrentState: async () => mockNetwork,
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  },
}));

let mockNetwork: object;
const WIFI = { type: 'wifi', isConnected: true, details: {} };
let portal: 'up' | 'down' | 'silent' | 'captive';

async function start(isInternetReachable: boolean | undefined) {
  jest.resetModules();
  mockNetwork = { ...WIFI, isInternetReachable };
  const { DeviceEventEmitter } = jest.requireActual('react-native');
  const connection = jest.requireActual('./connection');
  await jest.advanceTimersByTimeAsync(0);
  const changeNetwork = (state) => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  return { ...connection, changeNetwork };
}

beforeEach(() => {
  jest.useFakeTimers();
  portal = 'up';
  global.fetch = jest.fn(
    (_address, { signal }) =>
      new Promise((resolve, reject) => {
        if (portal === 'silent') signal.addEventListener('abort', reject);
        else if (portal === 'down') reject(new TypeError('Network request failed'));
        else resolve({ status: portal === 'up' ? 204 : 200 });
      }),
  );
});
afterEach(() => jest.clearAllTimers());

test('on Wi-Fi that Android finds without internet, a timeout does not end the connection', async () => {
  const { online, noteReachable } = await start(false);
  expect(online.get()).toBe(true);
  noteReachable(false);
  await jest.advanceTimersByTimeAsync(0);
  expect(online.get()).toBe(true);
});

test.each(['down', 'silent', 'captive'] as const)(
  'a portal that is %s is offline though the internet works, until it answers again',
  async (state) => {
    const { online, noteReachable } = await start(true);
    portal = state;
    noteReachable(false);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(online.get()).toBe(false);
    portal = 'up';
    await jest.advanceTimersByTimeAsync(5000);
    expect(online.get()).toBe(true);
  },
);

test('a change of network is probed at once, and only at the portal', async () => {
  const { online, changeNetwork } = await start(undefined);
  portal = 'down';
  changeNetwork({ type: 'none', isConnected: false });
  await jest.advanceTimersByTimeAsync(0);
  expect(online.get()).toBe(false);
  portal = 'up';
  changeNetwork(WIFI);
  await jest.advanceTimersByTimeAsync(0);
  expect(online.get()).toBe(true);
  const addresses = new Set(jest.mocked(fetch).mock.calls.map(([address]) => address));
  expect([...addresses]).toEqual(['https://portal.invalid/health']);
});
