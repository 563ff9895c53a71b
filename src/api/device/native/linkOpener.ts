import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import { Linking } from 'react-native';
import type { LinkOpener } from '../types';

export function createLinkOpener(): LinkOpener {
  // By default NetInfo polls a Google URL. This must precede every other NetInfo call.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    async openUrl(url) {
      try {
        // Linking.openURL resolves while offline. `isConnected` is not used, because it is also
        // false for a connection whose type is `unknown`.
        const { type } = await NetInfo.refresh();
        if (type === NetInfoStateType.none) return { status: 'offline' };
        await Linking.openURL(url);
        return { status: 'opened' };
      } catch {
        return { status: 'failed' };
      }
    },
  };
}
