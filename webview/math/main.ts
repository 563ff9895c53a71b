import katex from 'katex';
import type {
  MathBlock,
  MathPageData,
  MathPageEvent,
} from '../../src/components/math/pageMessages';
import { connectToApp, postEvent } from '../bridge';
import { setCssVariables } from '../setCssVariables';

/** A line that is too wide shrinks to this fraction before it wraps at an operator. */
const MIN_UNWRAPPED_SCALE = 0.8;
/** Wrapping that enlarges a line less than this would strand a fragment such as "v =". */
const MIN_WRAPPING_GAIN = 1.2;
/** An unbreakable part, such as a fraction, shrinks to these limits and then scrolls. */
const MIN_FONT_SIZE = 10;
const MIN_SCALE = 0.33;
/** The width in points that a shrunken line leaves free, so that rounding cannot overflow it. */
const OVERFLOW_MARGIN = 4;

const container = document.body.appendChild(document.createElement('main'));

function createElement(className: string, ...children: (Node | string)[]): HTMLElement {
  const element = document.createElement('div');
  element.className = className;
  element.append(...children);
  return element;
}

function typesetLatex(className: string, latex: string): HTMLElement {
  const element = createElement(className);
  // Unlike display mode, inline mode can break a line after a relation or an operator.
  katex.render(`\\displaystyle ${latex}`, element, { output: 'html', strict: false });
  return element;
}

function createBlock({ heading, latexLines }: MathBlock, index: number): HTMLElement {
  const lines = latexLines.map(latex => typesetLatex('line', latex));
  if (!heading) return createElement('display', ...lines);

  const title = createElement('step-title', heading.text);
  if (heading.latex) title.append(' ', typesetLatex('step-symbol', heading.latex));
  const header = createElement(
    'step-header',
    createElement('step-number', String(index + 1)),
    title,
  );
  return createElement('step', header, ...lines);
}

function measureFittingScale(line: HTMLElement, className: string): number {
  line.className = className;
  return line.scrollWidth > line.clientWidth
    ? (line.clientWidth - OVERFLOW_MARGIN) / line.scrollWidth
    : 1;
}

/** Tries in turn: shrinking a little, removing the indent, wrapping, shrinking more, scrolling. */
function fitLine(line: HTMLElement): void {
  line.style.fontSize = '';
  const fontSize = parseFloat(getComputedStyle(line).fontSize);
  let scale = measureFittingScale(line, 'line');
  if (scale < MIN_UNWRAPPED_SCALE) {
    const wrappedScale = Math.min(
      MIN_UNWRAPPED_SCALE,
      measureFittingScale(line, 'line wide wrapped'),
    );
    const unwrappedScale = measureFittingScale(line, 'line wide');
    const shouldWrap = wrappedScale > unwrappedScale * MIN_WRAPPING_GAIN;
    line.classList.toggle('wrapped', shouldWrap);
    scale = shouldWrap ? wrappedScale : unwrappedScale;
  }
  line.style.fontSize = `${Math.max(MIN_FONT_SIZE, fontSize * Math.max(MIN_SCALE, scale))}px`;
  line.classList.toggle('scrollable', line.scrollWidth > line.clientWidth);
}

function updateLayout(): void {
  container.querySelectorAll<HTMLElement>('.line').forEach(fitLine);
  const height = Math.ceil(container.getBoundingClientRect().height);
  postEvent({ type: 'resized', height } satisfies MathPageEvent);
}

function renderPage({ blocks, mathFontSize, headingFontSize, colors }: MathPageData): void {
  setCssVariables(container, {
    ...colors,
    mathFontSize: `${mathFontSize}px`,
    headingFontSize: `${headingFontSize}px`,
  });
  container.replaceChildren(...blocks.map(createBlock));
  updateLayout();
  // Fonts load on first use and change the widths.
  void document.fonts.ready.then(updateLayout);
}

window.addEventListener('resize', updateLayout);
connectToApp(data => renderPage(data as MathPageData));
