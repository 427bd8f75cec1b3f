import NetInfo from '@react-native-community/netinfo';

import { connectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('turns off the reachability requests to a third-party host', () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as isOnline %s', (isConnected, isOnline) => {
  NetInfo.addEventListener.mockImplementation((netInfoListener) =>
    netInfoListener({ isConnected })
  );
  const listener = jest.fn();

  connectivity.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(isOnline);
});
