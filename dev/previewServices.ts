import { useSyncExternalStore } from 'react';
import type { Services } from '../src/api/device';
import type { Repository } from '../src/api/storage';
import { FailingWebView, IframeWebView } from './IframeWebView';

/** A repository on localStorage. Every call of `failingOperation` rejects. */
export function createPreviewRepository(failingOperation?: string | null): Repository {
  function checkOperation(operation: 'read' | 'write'): void {
    if (operation === failingOperation)
      throw new Error(`storage ${operation} failed: ?fail=${operation}`);
  }
  return {
    async getItem(key) {
      checkOperation('read');
      return localStorage.getItem(key);
    },
    async setItem(key, value) {
      checkOperation('write');
      localStorage.setItem(key, value);
    },
    async clear() {
      checkOperation('write');
      localStorage.clear();
    },
  };
}

function subscribeToLocation(onChange: () => void): () => void {
  window.addEventListener('popstate', onChange);
  return () => window.removeEventListener('popstate', onChange);
}

/** Follows the address without a reload, as the phone's hook follows the system setting. */
function useFontScale(): number {
  const search = useSyncExternalStore(subscribeToLocation, () => location.search);
  return Number(new URLSearchParams(search).get('fontScale') ?? 1);
}

/** The browser's stand-ins for the phone's services. CONTRIBUTING.md lists the `parameters`. */
export function createPreviewServices(parameters: URLSearchParams): Services {
  return {
    repository: createPreviewRepository(parameters.get('fail')),
    linkOpener: {
      async openUrl(url) {
        if (parameters.has('offline') || !navigator.onLine) return { status: 'offline' };
        window.open(url, '_blank', 'noopener');
        return { status: 'opened' };
      },
    },
    clipboard: { copyText: text => void navigator.clipboard.writeText(text) },
    getDecimalSeparator: () => (parameters.get('separator') === 'comma' ? ',' : '.'),
    useFontScale,
    WebView: parameters.get('fail') === 'page' ? FailingWebView : IframeWebView,
  };
}
