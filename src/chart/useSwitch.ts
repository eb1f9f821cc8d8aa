import { useMemo, useState } from "react";

export type Switch = { isOn: boolean; toggle: () => void };

/** The same object until it is toggled, so that a memoised card can take it. */
export function useSwitch(startsOn: boolean): Switch {
  const [isOn, setIsOn] = useState(startsOn);
  return useMemo(() => ({ isOn, toggle: () => setIsOn(!isOn) }), [isOn]);
}
