import { createViewportReporter } from '../../webview/chart/viewportReporter';

function createViewport(max) {
  return { x: { min: 0, max }, y: { min: 0, max } };
}

function setUpReporter() {
  const events = [];
  return { events, reporter: createViewportReporter(event => events.push(event)) };
}

test('coalesces the reports that precede an acknowledgement into the newest', () => {
  const { events, reporter } = setUpReporter();
  [1, 2, 3].map(createViewport).forEach(reporter.reportViewport);
  reporter.acknowledgeReport(1);
  expect(events.map(event => event.viewport.x.max)).toEqual([1, 3]);
});

test('awaits an acknowledgement until the last report has one', () => {
  const { reporter } = setUpReporter();
  [1, 2].map(createViewport).forEach(reporter.reportViewport);
  reporter.acknowledgeReport(1);
  expect(reporter.isAwaitingAcknowledgement()).toBe(true);
  reporter.acknowledgeReport(2);
  expect(reporter.isAwaitingAcknowledgement()).toBe(false);
});

test('continues from the report id of the app after a page reload', () => {
  const { events, reporter } = setUpReporter();
  reporter.acknowledgeReport(41);
  reporter.reportViewport(createViewport(1));
  expect(events).toMatchObject([{ reportId: 42 }]);
});
