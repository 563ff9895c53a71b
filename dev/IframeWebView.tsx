import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ComponentProps,
  type ReactElement,
} from 'react';
import type { WebViewMessageEvent } from 'react-native-webview';
import type { WebViewComponent } from '../src/api/device';

// The native WebView injects this object before the page's own scripts run.
const BRIDGE_SCRIPT = `<script>window.ReactNativeWebView = { postMessage: data => parent.postMessage(data, '*') };</script>`;

/** The browser's stand-in for react-native-webview: an HTML source and messages in both directions. */
export function IframeWebView({
  ref,
  source,
  onMessage,
}: ComponentProps<WebViewComponent>): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const { html } = source as { html: string };

  useImperativeHandle(ref, () => ({
    postMessage: message => iframeRef.current?.contentWindow?.postMessage(message, '*'),
  }));

  useEffect(() => {
    function forwardMessage({ source: sender, data }: MessageEvent): void {
      if (sender === iframeRef.current?.contentWindow)
        onMessage?.({ nativeEvent: { data } } as WebViewMessageEvent);
    }
    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={iframeRef}
      title="Bundled page"
      tabIndex={-1}
      sandbox="allow-scripts"
      srcDoc={html.replace('<body>', `<body>${BRIDGE_SCRIPT}`)}
      style={{ width: '100%', height: '100%', border: 0 }}
    />
  );
}

/** A stand-in whose page fails to load. */
export function FailingWebView({ onError }: ComponentProps<WebViewComponent>): null {
  useEffect(() => onError?.({} as Parameters<NonNullable<typeof onError>>[0]), [onError]);
  return null;
}
