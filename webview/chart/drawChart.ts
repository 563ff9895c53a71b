import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { select } from 'd3-selection';
import { line } from 'd3-shape';
import type { PlotPoint } from '../../src/api/plot';
import type { ChartPageData, Viewport } from '../../src/components/math/pageMessages';
import { clampValue, containsValue, getSpan } from '../../src/components/math/viewport';
import { setCssVariables } from '../setCssVariables';
import { LABEL_MARGIN, PAGE_MARGIN, type AxisLabel, type ChartLayout } from './layout';

type Scales = Record<'x' | 'y', ScaleLinear<number, number>>;

/** In viewport heights. Renderers drop a path with coordinates as large as those beside a pole. */
const MAX_OVERSHOOT = 1000;
/** Lets the full width of the stroke show where the curve meets an edge. */
const CLIP_MARGIN = 1.5;
const MARKER_RADIUS = 6;
const TOOLTIP_OFFSET = 10;

export const container = document.body.appendChild(document.createElement('main'));
const svg = select(container).append('svg');
const clipRectangle = svg.append('clipPath').attr('id', 'area').append('rect');
const gridPath = svg.append('path').attr('class', 'grid');
const axesPath = svg.append('path').attr('class', 'axes');
const guidePath = svg.append('path').attr('class', 'guide');
const curvePath = svg.append('path').attr('class', 'curve').attr('clip-path', 'url(#area)');
const markerCircle = svg.append('circle').attr('class', 'marker');
const tooltip = container.appendChild(document.createElement('div'));
tooltip.className = 'tooltip';

export function createScales({ x, y }: Viewport, { area }: ChartLayout): Scales {
  return {
    x: scaleLinear([x.min, x.max], [area.left, area.right]),
    y: scaleLinear([y.min, y.max], [area.bottom, area.top]),
  };
}

function drawGrid({ area, x, y }: ChartLayout, scales: Scales): void {
  function buildPath(isIncluded: (value: number) => boolean): string {
    return [
      ...x.tickValues
        .filter(isIncluded)
        .map(value => `M${scales.x(value)},${area.top}V${area.bottom}`),
      ...y.tickValues
        .filter(isIncluded)
        .map(value => `M${area.left},${scales.y(value)}H${area.right}`),
    ].join('');
  }
  gridPath.attr(
    'd',
    buildPath(value => value !== 0),
  );
  axesPath.attr(
    'd',
    buildPath(value => value === 0),
  );
}

function drawLabels(
  className: string,
  labels: AxisLabel[],
  getPosition: (center: number) => [x: number, y: number],
): void {
  svg
    .selectAll(`.${className}`)
    .data(labels)
    .join('text')
    .attr('class', className)
    .attr('transform', label => `translate(${getPosition(label.center).join()})`)
    .text(label => label.text);
}

function drawCurve(
  { segments, viewport }: ChartPageData,
  { area }: ChartLayout,
  scales: Scales,
): void {
  const overshoot = MAX_OVERSHOOT * getSpan(viewport.y);
  const buildPath = line<PlotPoint>(
    point => scales.x(point.x),
    point => scales.y(clampValue(point.y, viewport.y.min - overshoot, viewport.y.max + overshoot)),
  );
  curvePath.attr('d', segments.map(segment => buildPath(segment)).join(''));
  clipRectangle
    .attr('x', area.left - CLIP_MARGIN)
    .attr('y', area.top)
    .attr('width', area.right - area.left + 2 * CLIP_MARGIN)
    .attr('height', area.bottom - area.top);
}

/** Prefers the upper right of (x, y), and stays on the page. */
function positionTooltip(x: number, y: number): void {
  const { width, height } = tooltip.getBoundingClientRect();
  const maxLeft = container.clientWidth - width - PAGE_MARGIN;
  const left = x + TOOLTIP_OFFSET <= maxLeft ? x + TOOLTIP_OFFSET : x - TOOLTIP_OFFSET - width;
  const topIfAbove = y - TOOLTIP_OFFSET - height;
  const top = topIfAbove >= PAGE_MARGIN ? topIfAbove : y + TOOLTIP_OFFSET;
  tooltip.style.transform = `translate(${Math.round(Math.max(PAGE_MARGIN, left))}px, ${Math.round(top)}px)`;
}

function drawMarker(
  { marker, viewport }: ChartPageData,
  { area }: ChartLayout,
  scales: Scales,
): void {
  const isVisible = marker !== undefined && containsValue(viewport.x, marker.x);
  container.classList.toggle('has-marker', isVisible);
  if (!isVisible) return;

  const x = scales.x(marker.x);
  const y = scales.y(clampValue(marker.y ?? Infinity, viewport.y.min, viewport.y.max));
  const isPointVisible = marker.y !== null && containsValue(viewport.y, marker.y);
  guidePath.attr('d', `M${x},${area.top}V${area.bottom}`);
  markerCircle
    .attr('cx', x)
    .attr('cy', y)
    .attr('r', isPointVisible ? MARKER_RADIUS : 0);
  tooltip.textContent = marker.label;
  positionTooltip(x, y);
}

export function drawChart(data: ChartPageData, layout: ChartLayout): void {
  const { area, fontSize } = layout;
  const scales = createScales(data.viewport, layout);
  setCssVariables(container, data.colors);
  container.style.fontSize = `${data.fontSize}px`;
  svg.style('font-size', `${fontSize}px`);

  drawGrid(layout, scales);
  const xLabelRow = (area.bottom + container.clientHeight) / 2;
  drawLabels('x-label', layout.x.labels, center => [center, xLabelRow]);
  drawLabels('y-label', layout.y.labels, center => [area.left - LABEL_MARGIN, center]);
  drawCurve(data, layout, scales);
  drawMarker(data, layout, scales);
}
