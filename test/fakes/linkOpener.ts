import type { LinkOpener } from '../../src/api/device';

interface FakeLinkOpener extends LinkOpener {
  openedUrls: string[];
  /** The status that `openUrl` resolves to. A URL is recorded only while it is `opened`. */
  status: Awaited<ReturnType<LinkOpener['openUrl']>>['status'];
}

export function createFakeLinkOpener(): FakeLinkOpener {
  const linkOpener: FakeLinkOpener = {
    openedUrls: [],
    status: 'opened',

    async openUrl(url) {
      if (linkOpener.status === 'opened') linkOpener.openedUrls.push(url);
      return { status: linkOpener.status };
    },
  };
  return linkOpener;
}
