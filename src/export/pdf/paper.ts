import type { Size } from "../../services/services";

const LETTER = { width: 612, height: 792 };
const A4 = { width: 595, height: 842 };

/** The paper of a region, in points. */
export function paperOf(region: string | null): Size {
  return region === "US" || region === "CA" ? LETTER : A4;
}
