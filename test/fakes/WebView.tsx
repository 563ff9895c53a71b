import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

/**
 * A WebView whose page is ready at once. Find it by the test id "webview": its `postedMessages`
 * prop holds the parsed messages from the app, and its handler props take `fireEvent`.
 */
export function FakeWebView({ ref, ...webViewProps }) {
  const [postedMessages, setPostedMessages] = useState([]);
  useImperativeHandle(ref, () => ({
    postMessage: message => setPostedMessages(messages => [...messages, JSON.parse(message)]),
  }));

  const postReady = useEffectEvent(() =>
    webViewProps.onMessage({ nativeEvent: { data: JSON.stringify({ type: 'ready' }) } }),
  );
  useEffect(() => postReady(), []);

  return (
    <View {...webViewProps} source={undefined} testID="webview" postedMessages={postedMessages} />
  );
}
