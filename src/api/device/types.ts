import type { ComponentType, Ref } from 'react';
import type { WebViewProps } from 'react-native-webview';
import type { DecimalSeparator } from '../expression';
import type { Repository } from '../storage';

export interface LinkOpener {
  openUrl(url: string): Promise<{ status: 'opened' | 'offline' | 'failed' }>;
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface WebViewHandle {
  postMessage(message: string): void;
}

export type WebViewComponent = ComponentType<WebViewProps & { ref?: Ref<WebViewHandle> }>;

/** Everything that the app needs from the device. Each entry point passes its own set to `App`. */
export interface Services {
  repository: Repository;
  linkOpener: LinkOpener;
  clipboard: Clipboard;
  getDecimalSeparator(): DecimalSeparator;
  useFontScale(): number;
  WebView: WebViewComponent;
}
