import type { ChartPageEvent, Viewport } from '../../src/components/math/pageMessages';

interface ViewportReporter {
  reportViewport(viewport: Viewport): void;
  acknowledgeReport(reportId: number): void;
  /** While true, the app's viewport is older than the page's. */
  isAwaitingAcknowledgement(): boolean;
}

/**
 * Keeps at most one report unacknowledged and coalesces later ones into the newest, so that the app
 * resamples as often as it can without a queue building up during a gesture.
 */
export function createViewportReporter(
  postEvent: (event: ChartPageEvent) => void,
): ViewportReporter {
  let postedReportId = 0;
  let acknowledgedReportId = 0;
  let pendingViewport: Viewport | undefined;

  function isAwaitingAcknowledgement(): boolean {
    return acknowledgedReportId < postedReportId;
  }

  function postPendingViewport(): void {
    if (!pendingViewport || isAwaitingAcknowledgement()) return;
    postedReportId = acknowledgedReportId + 1;
    postEvent({ type: 'viewport-changed', viewport: pendingViewport, reportId: postedReportId });
    pendingViewport = undefined;
  }

  return {
    isAwaitingAcknowledgement,
    reportViewport(viewport) {
      pendingViewport = viewport;
      postPendingViewport();
    },
    acknowledgeReport(reportId) {
      acknowledgedReportId = reportId;
      postPendingViewport();
    },
  };
}
