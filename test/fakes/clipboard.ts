import type { Clipboard } from '../../src/api/device';

interface FakeClipboard extends Clipboard {
  /** Oldest first. */
  copiedTexts: string[];
}

export function createFakeClipboard(): FakeClipboard {
  const copiedTexts: string[] = [];
  return {
    copiedTexts,
    copyText(text) {
      copiedTexts.push(text);
    },
  };
}
