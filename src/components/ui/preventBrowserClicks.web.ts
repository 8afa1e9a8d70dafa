function preventKeyClick(event: KeyboardEvent): void {
  if (event.key === 'Enter' || event.key === ' ') event.preventDefault();
}

/** A browser follows a tap or a key with a click, which would act again, even on the next screen. */
export function preventBrowserClicks(element: HTMLElement | null): void {
  element?.addEventListener('touchend', (event) => event.cancelable && event.preventDefault());
  element?.addEventListener('keydown', preventKeyClick);
  element?.addEventListener('keyup', preventKeyClick);
}
