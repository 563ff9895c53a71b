import { WebView } from 'react-native-webview';
import type { Services } from '../types';
import { clipboard } from './clipboard';
import { getDecimalSeparator } from './decimalSeparator';
import { createLinkOpener } from './linkOpener';
import { createRepository } from './repository';
import { useFontScale } from './useFontScale';

export function createNativeServices(): Services {
  return {
    repository: createRepository(),
    linkOpener: createLinkOpener(),
    clipboard,
    getDecimalSeparator,
    useFontScale,
    WebView,
  };
}
