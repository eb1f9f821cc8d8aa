/** Opens the error box in a debug build. A release logs nothing, since an error may quote a note. */
export function reportError(error: unknown): void {
  if (__DEV__) console.error(error);
}
