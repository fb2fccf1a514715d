const TAP_SLOP = 10;
const DRAG_PREVIEW_SELECTOR = '[data-testid="drag-preview"]';

/** Gives the browser the behaviors that the app relies on in a phone's touch system. */
export function emulateNativeTouch(): void {
  let pointerDownEvent: PointerEvent | null = null;
  document.addEventListener('pointerdown', (event) => (pointerDownEvent = event), true);

  // A drag cancels the press under it.
  document.addEventListener(
    'click',
    (event) => {
      const distance = pointerDownEvent
        ? Math.hypot(
            event.clientX - pointerDownEvent.clientX,
            event.clientY - pointerDownEvent.clientY,
          )
        : 0;
      const isFromPointer = event.detail > 0;
      if (isFromPointer && distance > TAP_SLOP) event.stopPropagation();
    },
    true,
  );

  // A view that clips its content never scrolls, not even to reveal a focused control.
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (
        target instanceof HTMLDivElement &&
        getComputedStyle(target).overflow === 'hidden' &&
        !target.querySelector(DRAG_PREVIEW_SELECTOR)
      )
        target.scrollTo(0, 0);
    },
    true,
  );

  // A dragged event keeps the touch from the scroll view.
  document.addEventListener(
    'touchmove',
    (event) => {
      if (event.cancelable && document.querySelector(DRAG_PREVIEW_SELECTOR)) event.preventDefault();
    },
    { passive: false },
  );
}
