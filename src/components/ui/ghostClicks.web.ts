/** A browser follows a tap with a click, which would press whatever the tap has put in its place. */
export function stopGhostClicks(element: HTMLElement | null): void {
  element?.addEventListener('touchend', (event) => event.cancelable && event.preventDefault());
}
