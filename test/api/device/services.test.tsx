import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NativeClipboard from '@react-native-clipboard/clipboard';
import { act, render, renderHook } from '@testing-library/react-native';
import { createRef } from 'react';
import { Dimensions } from 'react-native';
import { getNumberFormatSettings } from 'react-native-localize';
import type { WebViewHandle } from '../../../src/api/device';
import { createNativeServices } from '../../../src/api/device/native';
import { createStore } from '../../../src/api/storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  jest.requireActual('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-localize', () => ({ getNumberFormatSettings: jest.fn() }));
// react-native-webview ships no mock, and throws at import unless its native module exists.
jest.mock('react-native-webview', () => {
  jest.requireActual('react-native').NativeModules.RNCWebViewModule = {};
  // Its Android build also logs a deprecation warning about its own imports.
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  return jest.requireActual('react-native-webview');
});

const services = createNativeServices();

describe('repository', () => {
  const database = createAsyncStorage('joulekit');
  beforeEach(() => database.clear());

  test('stores a collection in the database named "joulekit"', async () => {
    await createStore(services.repository).addFavourite('constant', 'c');
    expect(await database.getAllKeys()).toEqual(['favourites']);
  });

  test('reads what an earlier launch wrote', async () => {
    await services.repository.setItem('plots', 'value');
    expect(await createNativeServices().repository.getItem('plots')).toBe('value');
  });

  test('clear removes every key', async () => {
    await database.setMany({ plots: 'value', 'plots.backup.1': 'value' });
    await services.repository.clear();
    expect(await database.getAllKeys()).toEqual([]);
  });
});

test('copyText sets the system clipboard', () => {
  services.clipboard.copyText('6.62607015e-34');
  expect(NativeClipboard.setString).toHaveBeenCalledWith('6.62607015e-34');
});

test.each([
  ['.', '.'],
  [',', ','],
  ['\u066b', '.'],
])('the locale separator "%s" maps to "%s"', (decimalSeparator, expected) => {
  jest
    .mocked(getNumberFormatSettings)
    .mockReturnValue({ decimalSeparator, groupingSeparator: ' ' });
  expect(services.getDecimalSeparator()).toBe(expected);
});

test.each([
  [0.85, 0.85],
  [2, 2],
  [3.571, 3.1],
])('useFontScale follows a system change to %d with %d', (fontScale, expected) => {
  const { result } = renderHook(services.useFontScale);
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } }));
  expect(result.current).toBe(expected);
});

test('the WebView ref provides postMessage', () => {
  const ref = createRef<WebViewHandle>();
  render(<services.WebView ref={ref} source={{ html: '<p></p>' }} />);
  expect(ref.current?.postMessage).toEqual(expect.any(Function));
});
