/** Only a browser needs this: see revealFocus.web.ts. */
export function revealFocus(): void {}
