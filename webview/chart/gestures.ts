import { select } from 'd3-selection';
import { zoom, zoomIdentity, type D3ZoomEvent } from 'd3-zoom';

export type Pixel = [x: number, y: number];

/** The content that was at `from` is now at `to`, and `magnification` times as large. */
export interface GestureStep {
  from: Pixel;
  to: Pixel;
  magnification: number;
}

interface GestureHandlers {
  onStep: (step: GestureStep) => void;
  onEnd: () => void;
  onTap: (position: Pixel) => void;
}

type ZoomEvent = D3ZoomEvent<HTMLElement, unknown>;

/** A pointer that moves fewer pixels than this is a tap. */
const TAP_TOLERANCE = 8;

/** The position of the mouse, or the midpoint of the first two touches. */
function getFocalPoint(event: MouseEvent | TouchEvent): Pixel {
  const [first, second = first] = 'touches' in event ? Array.from(event.touches) : [event];
  return [(first.clientX + second.clientX) / 2, (first.clientY + second.clientY) / 2];
}

/** Recognises pinch, drag, wheel and tap on `element`, which must fill the page. */
export function listenForGestures(element: HTMLElement, handlers: GestureHandlers): void {
  const selection = select(element);
  // By default d3 detects touch support once, and binds no touch listener if none is reported yet.
  const behaviour = zoom<HTMLElement, unknown>().touchable(true);
  let previousTransform = zoomIdentity;
  let tapPosition: Pixel | undefined;

  // An event without `sourceEvent` comes from the reset at the end of a gesture.
  behaviour.on('start', ({ sourceEvent }: ZoomEvent) => {
    if (!sourceEvent) return;
    previousTransform = zoomIdentity;
    tapPosition = sourceEvent.type === 'wheel' ? undefined : getFocalPoint(sourceEvent);
  });

  behaviour.on('zoom', ({ sourceEvent, transform }: ZoomEvent) => {
    const isNegligible = transform.k === 1 && Math.hypot(transform.x, transform.y) < TAP_TOLERANCE;
    if (!sourceEvent || (tapPosition && isNegligible)) return;
    const to = getFocalPoint(sourceEvent);
    const from = previousTransform.apply(transform.invert(to));
    handlers.onStep({ from, to, magnification: transform.k / previousTransform.k });
    previousTransform = transform;
    tapPosition = undefined;
  });

  behaviour.on('end', ({ sourceEvent }: ZoomEvent) => {
    if (!sourceEvent) return;
    selection.call(behaviour.transform, zoomIdentity);
    if (tapPosition && sourceEvent.type !== 'touchcancel') handlers.onTap(tapPosition);
    handlers.onEnd();
  });

  selection.call(behaviour).on('dblclick.zoom', null);
}
