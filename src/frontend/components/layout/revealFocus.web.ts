/** Browsers scroll to the keyboard's focus when it moves, but not when the layout moves it. */
export function revealFocus(): void {
  document.querySelector(':focus-visible')?.scrollIntoView({ block: 'nearest' });
}
