/** A mouse ends a drag with a click, which would open what was dragged. Call it as the drag ends. */
export function ignoreDragClick(): void {
  const stop = (event: Event): void => event.stopPropagation();
  window.addEventListener('click', stop, true);
  setTimeout(() => window.removeEventListener('click', stop, true));
}
