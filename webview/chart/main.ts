// Draws the points that the app sends. A gesture moves them at once and reports the new viewport,
// and the app replies with the points of that viewport.
import type { ChartPageData, ChartPageEvent } from '../../src/components/math/pageMessages';
import { panViewport, scaleViewport } from '../../src/components/math/viewport';
import { connectToApp, postEvent } from '../bridge';
import { container, createScales, drawChart } from './drawChart';
import { listenForGestures, type GestureStep, type Pixel } from './gestures';
import { layOutChart, type ChartLayout } from './layout';
import { createViewportReporter } from './viewportReporter';

const MEASUREMENT_FONT_SIZE = 100;
const MEASUREMENT_FONT = `${MEASUREMENT_FONT_SIZE}px Inter`;

const textContext = document.createElement('canvas').getContext('2d') as CanvasRenderingContext2D;
const reporter = createViewportReporter(postEvent);
let data: ChartPageData | undefined;
let layout: ChartLayout | undefined;
let isGestureActive = false;

function measureText(text: string): number {
  textContext.font = MEASUREMENT_FONT;
  return textContext.measureText(text).width / MEASUREMENT_FONT_SIZE;
}

function renderPage(): void {
  const { clientWidth: width, clientHeight: height } = container;
  if (!data || width === 0 || height === 0) return;
  // During a gesture the margin only grows, so that the curve does not shake as the labels change.
  const minLeft = isGestureActive && layout ? layout.area.left : 0;
  layout = layOutChart({ ...data, width, height, minLeft, measureText });
  drawChart(data, layout);
}

function receiveData(nextData: ChartPageData): void {
  reporter.acknowledgeReport(nextData.acknowledgedReportId);
  const { viewport } = data && reporter.isAwaitingAcknowledgement() ? data : nextData;
  data = { ...nextData, viewport };
  renderPage();
}

function applyGestureStep({ from, to, magnification }: GestureStep): void {
  if (!data || !layout) return;
  const { left, right, top, bottom } = layout.area;
  const scales = createScales(data.viewport, layout);
  const anchor = { x: scales.x.invert(from[0]), y: scales.y.invert(from[1]) };
  const viewport = panViewport(
    scaleViewport(data.viewport, data.initialViewport, 1 / magnification, anchor),
    (from[0] - to[0]) / (right - left),
    (from[1] - to[1]) / (top - bottom),
  );
  data = { ...data, viewport };
  isGestureActive = true;
  reporter.reportViewport(viewport);
  renderPage();
}

function endGesture(): void {
  isGestureActive = false;
  renderPage();
}

function reportTap([pixelX]: Pixel): void {
  if (!data || !layout) return;
  const x = createScales(data.viewport, layout).x.invert(pixelX);
  postEvent({ type: 'tapped', x } satisfies ChartPageEvent);
}

listenForGestures(container, { onStep: applyGestureStep, onEnd: endGesture, onTap: reportTap });
window.addEventListener('resize', renderPage);
void document.fonts.load(MEASUREMENT_FONT).then(renderPage);
connectToApp(message => receiveData(message as ChartPageData));
