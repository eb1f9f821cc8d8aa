import { router, useLocalSearchParams } from "expo-router";

import { fromIsoDate, toIsoDate } from "../diary/localTime";
import type { DayRange } from "../diary/ranges";

/** Opens Export, and hands it a range: /export?first=2027-01-01&last=2027-01-07 */
export function openExport(range?: DayRange): void {
  const params = range && { first: toIsoDate(range.first), last: toIsoDate(range.last) };
  router.navigate({ pathname: "/export", params });
}

/** The range that Export was handed. Any link can open Export, so one that makes no sense is none. */
export function useHandedRange(): DayRange | null {
  const params = useLocalSearchParams();
  const first = fromIsoDate(String(params.first));
  const last = fromIsoDate(String(params.last));
  return first !== null && last !== null && first <= last ? { first, last } : null;
}
