/** Resolves once what was just rendered is on screen: a spinner, say, before work that blocks. */
export function nextPaint(): Promise<void> {
  return new Promise((resolve) => {
    requestAnimationFrame(() => requestAnimationFrame(() => resolve()));
  });
}
