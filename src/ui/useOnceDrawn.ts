import { startTransition, useEffect, useState } from "react";

/** Trails `value` by one draw, from null, so that what is out of view does not hold up what is in it. */
export function useOnceDrawn<Value>(value: Value): Value | null {
  const [drawn, setDrawn] = useState<Value | null>(null);
  useEffect(() => startTransition(() => setDrawn(value)), [value]);
  return drawn;
}
