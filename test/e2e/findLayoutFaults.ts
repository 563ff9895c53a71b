/**
 * Runs in the page. Lists each text that a box cuts off, or that overlaps other text in the same
 * scroll container. While a dialog is open, only its own text counts.
 */
export function findLayoutFaults() {
  const TOLERANCE = 2;
  // Inactive screens, and the periodic table's axes, which follow its scrolling by a transform.
  const EXEMPT_SELECTOR = '[aria-hidden=true]:has(h1), [data-testid$="-axis"]';
  const faults: string[] = [];

  /** A text rectangle includes the font's ascent and descent, which the glyphs rarely fill. */
  function listGlyphBoxes(node: Node) {
    const range = document.createRange();
    return [...node.textContent.matchAll(/\S+/g)].flatMap(word => {
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      return [...range.getClientRects()].map(({ left, right, top, bottom, height }) => ({
        left,
        right,
        top: top + height / 5,
        bottom: bottom - height / 5,
      }));
    });
  }

  function isClipped(
    element: Element,
    box,
    overflowProperty: string,
    startEdge: string,
    endEdge: string,
  ) {
    for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
      const overflow = getComputedStyle(ancestor)[overflowProperty];
      if (overflow === 'auto' || overflow === 'scroll') return false;
      const bounds = ancestor.getBoundingClientRect();
      const isOutside =
        box[startEdge] < bounds[startEdge] - TOLERANCE ||
        box[endEdge] > bounds[endEdge] + TOLERANCE;
      if (overflow !== 'visible' && isOutside) return true;
    }
    return false;
  }

  function findScrollContainer(element: Element) {
    if (!element || /auto|scroll/.test(getComputedStyle(element).overflow)) return element;
    return findScrollContainer(element.parentElement);
  }

  function isOverlapping(first, second) {
    return (
      Math.min(first.right, second.right) - Math.max(first.left, second.left) > TOLERANCE &&
      Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > TOLERANCE
    );
  }

  const root = document.querySelector('[role=dialog]') ?? document.body;
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const visitedTexts = [];
  while (walker.nextNode()) {
    const { parentElement: element, textContent: text } = walker.currentNode;
    if (!element.checkVisibility({ opacityProperty: true, visibilityProperty: true })) continue;
    if (element.closest(EXEMPT_SELECTOR)) continue;

    const boxes = listGlyphBoxes(walker.currentNode);
    const container = findScrollContainer(element);
    if (
      boxes.some(
        box =>
          isClipped(element, box, 'overflowX', 'left', 'right') ||
          isClipped(element, box, 'overflowY', 'top', 'bottom'),
      )
    ) {
      faults.push(`clipped: "${text}"`);
    }
    for (const other of visitedTexts.filter(candidate => candidate.container === container)) {
      if (boxes.some(box => other.boxes.some(otherBox => isOverlapping(box, otherBox)))) {
        faults.push(`overlapping: "${text}" and "${other.text}"`);
      }
    }
    visitedTexts.push({ text, boxes, container });
  }
  return faults;
}
