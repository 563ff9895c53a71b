import { Linking, NativeModules } from 'react-native';

const REPOSITORY_URL = 'https://example.org/joulekit';

// Only the native module is mocked, so the probe test exercises NetInfo's own JavaScript.
const getCurrentState = jest.fn();
NativeModules.RNCNetInfo = {
  getCurrentState,
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
const fetchSpy = jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
const { createLinkOpener } = jest.requireActual('../../../src/api/device/native/linkOpener');
const linkOpener = createLinkOpener();

beforeEach(() => {
  jest.mocked(Linking.openURL).mockReset();
  getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
});

test.each([
  { type: 'wifi', isConnected: true },
  { type: 'cellular', isConnected: true },
  { type: 'unknown', isConnected: false },
])('opens the URL on a connection of type $type', async state => {
  getCurrentState.mockResolvedValue(state);
  expect(await linkOpener.openUrl(REPOSITORY_URL)).toEqual({ status: 'opened' });
  expect(Linking.openURL).toHaveBeenCalledWith(REPOSITORY_URL);
});

test('does not open the URL while offline', async () => {
  getCurrentState.mockResolvedValue({ type: 'none', isConnected: false });
  expect(await linkOpener.openUrl(REPOSITORY_URL)).toEqual({ status: 'offline' });
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('reports a failure when no app handles the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('no activity found'));
  expect(await linkOpener.openUrl(REPOSITORY_URL)).toEqual({ status: 'failed' });
});

test('sends no reachability probe', async () => {
  await linkOpener.openUrl(REPOSITORY_URL);
  expect(fetchSpy).not.toHaveBeenCalled();
});
