// The JSON messages between the app and the bundled pages in webview/.

/** The events that every page posts. */
export type LifecycleEvent = { type: 'ready' } | { type: 'failed' };

export interface MathBlock {
  /** With a heading, the block is a numbered step; without one, its lines are centred. */
  heading?: { text: string; latex?: string };
  latexLines: string[];
}

export interface MathPageData {
  blocks: MathBlock[];
  /** Font sizes in points, with the font scale applied. */
  mathFontSize: number;
  headingFontSize: number;
  colors: Record<'text' | 'heading' | 'divider' | 'badge' | 'badgeText', string>;
}

export interface MathPageEvent {
  type: 'resized';
  height: number;
}
