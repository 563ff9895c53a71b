import type { LifecycleEvent } from '../src/components/math/pageMessages';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(message: string): void };
  }
}

export function postEvent(event: object): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(event));
}

/** Calls `onData` with each message from the app, and reports the page's lifecycle to the app. */
export function connectToApp(onData: (data: unknown) => void): void {
  window.addEventListener('error', event => {
    // The browser's notice about a ResizeObserver loop has no `error` and is not a failure.
    if (event.error) postEvent({ type: 'failed' } satisfies LifecycleEvent);
  });
  // Android dispatches the event on `document` without bubbling, so listen in the capture phase.
  window.addEventListener('message', event => onData(JSON.parse(event.data)), true);
  postEvent({ type: 'ready' } satisfies LifecycleEvent);
}
