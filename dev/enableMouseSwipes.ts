const MIN_SWIPE_DISTANCE = 24;
const LIFTED_CARD_SELECTOR = '[data-testid="board-drag-preview"]';

function isHorizontalScroller(target: EventTarget): target is Element {
  return (
    target instanceof Element &&
    target.scrollWidth > target.clientWidth &&
    getComputedStyle(target).overflowX === 'auto'
  );
}

/** Scrolls a horizontal list on a mouse drag, which a browser does only for touch. */
export function enableMouseSwipes(): void {
  let scroller: Element | undefined;
  let startX = 0;
  let hasSwiped = false;

  function startSwipe(event: PointerEvent): void {
    const isMouse = event.pointerType === 'mouse';
    scroller = isMouse ? event.composedPath().find(isHorizontalScroller) : undefined;
    startX = event.clientX;
    hasSwiped = false;
  }

  function endSwipe(event: PointerEvent): void {
    const distance = startX - event.clientX;
    if (!scroller || Math.abs(distance) < MIN_SWIPE_DISTANCE) return;
    if (document.querySelector(LIFTED_CARD_SELECTOR)) return;
    hasSwiped = true;
    getSelection()?.removeAllRanges();
    scroller.scrollBy({ left: distance, behavior: 'smooth' });
  }

  function suppressClickAfterSwipe(event: MouseEvent): void {
    if (hasSwiped) event.stopPropagation();
    hasSwiped = false;
  }

  addEventListener('pointerdown', startSwipe, { capture: true });
  addEventListener('pointerup', endSwipe, { capture: true });
  addEventListener('click', suppressClickAfterSwipe, { capture: true });
  // The browser's own drag of an image would cancel the pointer.
  addEventListener('dragstart', event => event.preventDefault());
}
