import { startTransition, useEffect, useState } from "react";

/**
 * Trails `value` by one draw, from null, so that what is out of view does not hold up what is in it.
 * `useDeferredValue` does not trail in a render that is itself deferred.
 */
export function useOnceDrawn<Value>(value: Value): Value | null {
  const [drawn, setDrawn] = useState<Value | null>(null);
  useEffect(() => startTransition(() => setDrawn(value)), [value]);
  return drawn;
}
