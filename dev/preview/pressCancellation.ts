const MAX_TAP_DISTANCE = 12;

function isSheetOpen(): boolean {
  return document.querySelector('[aria-modal]') !== null;
}

/**
 * A phone cancels a press that becomes a drag or opens a sheet, as a long press does. A browser
 * still sends the click, so the preview drops it.
 */
export function emulatePressCancellation(): void {
  let press = { x: 0, y: 0, wasSheetOpen: false };

  function handlePointerDown({ x, y }: PointerEvent): void {
    press = { x, y, wasSheetOpen: isSheetOpen() };
  }

  function handleClick(event: MouseEvent): void {
    const isFromPointer = event.isTrusted && event.detail > 0;
    const isDrag = Math.hypot(event.x - press.x, event.y - press.y) > MAX_TAP_DISTANCE;
    const didOpenSheet = isSheetOpen() && !press.wasSheetOpen;
    if (isFromPointer && (isDrag || didOpenSheet)) event.stopPropagation();
  }

  window.addEventListener('pointerdown', handlePointerDown, { capture: true });
  window.addEventListener('click', handleClick, { capture: true });
}
