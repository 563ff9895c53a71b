import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { WebViewMessageEvent } from 'react-native-webview';
import type { WebViewHandle } from '../../api/device';
import { useServices } from '../providers/services';
import type { LifecycleEvent } from './pageMessages';

const LOAD_TIMEOUT_MS = 10_000;
// A URL outside the whitelist bypasses onShouldStartLoadWithRequest and opens in the browser.
const ORIGIN_WHITELIST = ['*'];

interface BundledPageProps<PageEvent> {
  /** A self-contained page from generated/. */
  html: string;
  /** Posted to the page as JSON when it is ready, and again on each change. */
  data: unknown;
  onEvent: (event: PageEvent) => void;
  height: number;
  /** Replaces the page if it fails to load. */
  fallback?: ReactNode;
  /** For a parent that replaces more than the page if it fails to load. */
  onFailure?: () => void;
  /** Stops an enclosing ScrollView from taking over the page's touches on Android. */
  capturesTouches?: boolean;
}

/**
 * Shows a bundled page in a WebView, and reloads it when the system ends the WebView's process.
 * It is hidden from screen readers: the parent provides the spoken form.
 */
export function BundledPage<PageEvent extends { type: string }>({
  html,
  data,
  onEvent,
  height,
  fallback,
  onFailure,
  capturesTouches = false,
}: BundledPageProps<PageEvent>): ReactElement {
  const { WebView } = useServices();
  const webViewRef = useRef<WebViewHandle>(null);
  const [status, setStatus] = useState<'loading' | LifecycleEvent['type']>('loading');
  const [reloadCount, setReloadCount] = useState(0);
  const source = useMemo(() => ({ html }), [html]);
  const message = JSON.stringify(data);

  useEffect(() => {
    if (status === 'ready') webViewRef.current?.postMessage(message);
  }, [status, message]);

  useEffect(() => {
    if (status !== 'loading') return undefined;
    const timeout = setTimeout(() => setStatus('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [status]);

  const notifyFailure = useEffectEvent(() => onFailure?.());
  useEffect(() => {
    if (status === 'failed') notifyFailure();
  }, [status]);

  function handleMessage({ nativeEvent }: WebViewMessageEvent): void {
    const event = JSON.parse(nativeEvent.data) as PageEvent;
    if (event.type === 'ready' || event.type === 'failed') setStatus(event.type);
    else onEvent(event);
  }

  function reloadPage(): void {
    setStatus('loading');
    setReloadCount(count => count + 1);
  }

  if (status === 'failed') return <>{fallback}</>;
  return (
    <View aria-hidden style={{ height }}>
      <WebView
        key={reloadCount}
        ref={webViewRef}
        source={source}
        originWhitelist={ORIGIN_WHITELIST}
        onShouldStartLoadWithRequest={request => request.url === 'about:blank'}
        onMessage={handleMessage}
        onError={() => setStatus('failed')}
        onContentProcessDidTerminate={reloadPage}
        onRenderProcessGone={reloadPage}
        textZoom={100}
        scrollEnabled={false}
        nestedScrollEnabled={capturesTouches}
        setBuiltInZoomControls={false}
        overScrollMode="never"
        style={styles.webView}
      />
    </View>
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
