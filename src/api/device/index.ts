export type { Clipboard, LinkOpener, Services, WebViewComponent, WebViewHandle } from './types';
