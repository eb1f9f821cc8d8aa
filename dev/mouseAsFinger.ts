const DRAG_DISTANCE = 16;

/** On a phone a swipe cancels the press under it. A browser ends a drag of the mouse with a click. */
export function treatMouseAsFinger(): void {
  let downAtX = 0;
  const watch = ({ clientX }: MouseEvent) => (downAtX = clientX);

  function dropIfDragged(click: MouseEvent) {
    const isFromPointer = click.detail > 0;
    if (isFromPointer && Math.abs(click.clientX - downAtX) > DRAG_DISTANCE) click.stopPropagation();
  }

  addEventListener("mousedown", watch, { capture: true });
  addEventListener("click", dropIfDragged, { capture: true });
}
