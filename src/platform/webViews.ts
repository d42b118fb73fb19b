import type { Ref } from 'react';

export interface PageViewHandle {
  postMessage(message: string): void;
  /** Gives the WebView native focus, without which Android shows no keyboard. */
  requestFocus(): void;
}

/** A WebView for one of the bundled pages. It fills its parent and cannot navigate. */
export interface PageViewProps {
  ref?: Ref<PageViewHandle>;
  html: string;
  accessibilityLabel: string;
  backgroundColor: string;
  onMessage(message: string): void;
  /** The OS killed the content process. Remount the view with a new `key`. */
  onProcessTerminated(): void;
}

export interface BrowserViewHandle {
  reload(): void;
}

/** A WebView for http(s) sites, with no bridge to the app. It fills its parent. */
export interface BrowserViewProps {
  ref?: Ref<BrowserViewHandle>;
  url: string;
  accessibilityLabel: string;
  onUrlChange(url: string): void;
  onLoadingChange(isLoading: boolean): void;
  onError(description: string): void;
}
