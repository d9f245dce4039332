import NetInfo from '@react-native-community/netinfo';

import { createNativeNetworkStatus } from './networkStatus';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const API_URL = 'https://api.example.com';
const ONLINE = { isConnected: true, isInternetReachable: true };
const DISCONNECTED = { isConnected: false, isInternetReachable: null };

function collectStatuses(states) {
  const statuses = [];
  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => states.forEach(listener));
  createNativeNetworkStatus(API_URL).subscribe((isOnline) => statuses.push(isOnline));
  return statuses;
}

test.each([API_URL, `${API_URL}/`])('checks reachability against the API at %s', (apiUrl) => {
  createNativeNetworkStatus(apiUrl);

  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: 'https://api.example.com/health',
    reachabilityTest: expect.any(Function),
    useNativeReachability: false,
  });
});

test.each([
  ['the API', 204, true],
  ['a captive portal', 200, false],
])('reachabilityTest for %s (status %i) returns %s', async (_name, status, expected) => {
  createNativeNetworkStatus(API_URL);

  const [{ reachabilityTest }] = jest.mocked(NetInfo.configure).mock.lastCall;

  expect(await reachabilityTest({ status })).toBe(expected);
});

test('reports each change once', () => {
  expect(collectStatuses([ONLINE, ONLINE, DISCONNECTED, ONLINE])).toEqual([true, false, true]);
});

test('reports offline when connected to a network that cannot reach the API', () => {
  expect(collectStatuses([{ isConnected: true, isInternetReachable: false }])).toEqual([false]);
});

test.each([
  { isConnected: null, isInternetReachable: null },
  { isConnected: true, isInternetReachable: null },
  { isConnected: true, isInternetReachable: undefined },
])('reports nothing for the unknown state %j', (state) => {
  expect(collectStatuses([state])).toEqual([]);
});
