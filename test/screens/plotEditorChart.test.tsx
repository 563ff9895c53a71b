import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  advanceTime,
  dispatchEvent,
  fillFields,
  getButton,
  getLastPageMessage,
  getWebView,
  pressButton,
  runAccessibilityAction,
  selectRadio,
} from './appDriver';
import { openNewPlot, openStoredPlot } from './graphsDriver';

const ZOOMED_VIEWPORT = { x: { min: 1, max: 2 }, y: { min: 0, max: 1 } };

async function postPageEvent(event) {
  await dispatchEvent(getWebView(), 'message', { nativeEvent: { data: JSON.stringify(event) } });
}

async function reportZoomedViewport() {
  await postPageEvent({ type: 'viewport-changed', viewport: ZOOMED_VIEWPORT, reportId: 1 });
}

function getChart() {
  return screen.getByLabelText(/^Graph of/);
}

async function runChartAction(actionName) {
  await runAccessibilityAction(getChart(), actionName);
}

describe('the viewport', () => {
  test('is resampled and acknowledged when the page reports it', async () => {
    await openStoredPlot();
    await reportZoomedViewport();
    const { segments, acknowledgedReportId } = getLastPageMessage();
    expect(acknowledgedReportId).toBe(1);
    expect([segments[0].length, segments[0][0].x, segments[0].at(-1).x]).toEqual([400, 1, 2]);
  });

  test.each([
    ['Zoom in', 4],
    ['Zoom out', 16],
  ])('after "%s" spans %d instead of 8', async (buttonName, expectedSpan) => {
    await openStoredPlot({ xMax: 8 });
    await pressButton(buttonName);
    const { min, max } = getLastPageMessage().viewport.x;
    expect(max - min).toBeCloseTo(expectedSpan);
  });

  test('keeps the curve in view when zooming in', async () => {
    await openNewPlot({ 'Expression in x': 'x^2' });
    for (let count = 0; count < 6; count++) await pressButton('Zoom in');
    const { segments, viewport } = getLastPageMessage();
    expect(segments[0].some(({ y }) => y > viewport.y.min && y < viewport.y.max)).toBe(true);
  });

  test('stops zooming in at the precision limit', async () => {
    await openStoredPlot({ expression: 'x', xMin: 1, xMax: 1 + 1.5e-11 });
    await pressButton('Zoom in');
    expect(getButton('Zoom in')).toBeDisabled();
  });

  test('returns to the typed range on Reset view', async () => {
    await openStoredPlot();
    await reportZoomedViewport();
    await pressButton('Reset view');
    expect(getLastPageMessage().viewport.x).toEqual({ min: 0, max: 6.283 });
  });

  test('survives a change of colour', async () => {
    await openStoredPlot();
    await reportZoomedViewport();
    await selectRadio('Pink');
    expect(getLastPageMessage().viewport).toEqual(ZOOMED_VIEWPORT);
  });

  test('moves through an accessibility action', async () => {
    await openStoredPlot({ xMax: 8 });
    await runChartAction('Move right');
    expect(getLastPageMessage().viewport.x).toEqual({ min: 4, max: 12 });
  });
});

describe('tracing', () => {
  test.each([
    [6, '.', '(2.6, 0.515501)'],
    [3, '.', '(2.6, 0.516)'],
    [3, ',', '(2,6; 0,516)'],
  ])('with %d figures and separator "%s" reads %s', async (sigFigs, separator, expectedLabel) => {
    await openStoredPlot({ xMax: 10 }, { getDecimalSeparator: () => separator }, { sigFigs });
    await postPageEvent({ type: 'tapped', x: 2.6137 });
    expect(getLastPageMessage().marker.label).toBe(expectedLabel);
  });

  test('says where the curve has no value', async () => {
    await openNewPlot({ 'Expression in x': '1/x' });
    await postPageEvent({ type: 'tapped', x: 0.01 });
    expect(getLastPageMessage().marker).toEqual({ x: 0, y: null, label: 'No real value at x = 0' });
  });

  test('announces a point through an accessibility action', async () => {
    await openStoredPlot({ expression: 'x^2', xMax: 10 });
    await runChartAction('Read next point');
    await advanceTime(1000);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('At x = 5, y = 25');
  });
});

describe('states', () => {
  test.each([
    ['2x', /^Graph of y equals 2.* x\. For x from −10 to 10, y runs from about −20 to 20\.$/],
    ['3', /y is 3\.$/],
    ['1/x', /y mostly runs .* The line has 2 separate parts\.$/],
  ])('summarises %s for a screen reader', async (expression, expectedSummary) => {
    await openNewPlot({ 'Expression in x': expression });
    expect(getChart()).toHaveAccessibleName(expectedSummary);
  });

  test('draws an example from the empty chart', async () => {
    await openNewPlot({});
    await pressButton('Try an example');
    expect(getLastPageMessage().segments).toHaveLength(1);
  });

  test('says when no point is real', async () => {
    await openNewPlot({ 'Expression in x': 'sqrt(x)', 'To x': '-1' });
    expect(screen.getByText('y has no real value in this range of x')).toBeOnTheScreen();
  });

  test('keeps the page and the last curve while the expression is invalid', async () => {
    await openNewPlot({ 'Expression in x': 'x' });
    const [firstMessage] = getWebView().props.postedMessages;
    const { segments } = getLastPageMessage();
    await fillFields({ 'Expression in x': 'x +' });
    expect(getWebView().props.postedMessages[0]).toBe(firstMessage);
    expect(getLastPageMessage().segments).toEqual(segments);
  });

  test('describes the curve in text if the page fails to load', async () => {
    await openNewPlot({ 'Expression in x': 'x' });
    await dispatchEvent(getWebView(), 'error');
    expect(screen.getByText('The graph couldn’t be drawn')).toBeOnTheScreen();
    expect(screen.getByText(/y runs from about −10 to 10/)).toBeOnTheScreen();
  });

  test('reloads a failed page on Try again', async () => {
    await openStoredPlot();
    await dispatchEvent(getWebView(), 'error');
    await pressButton('Try again');
    expect(getLastPageMessage().segments).toHaveLength(1);
  });

  test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
    'restores the viewport in a new page after %s',
    async eventName => {
      await openStoredPlot();
      await reportZoomedViewport();
      await dispatchEvent(getWebView(), eventName);
      expect(getWebView().props.postedMessages).toMatchObject([{ viewport: ZOOMED_VIEWPORT }]);
    },
  );
});
