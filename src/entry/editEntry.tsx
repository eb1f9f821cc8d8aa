import type { Entry } from "../diary/entry";
import { openSheet } from "../ui/sheets";
import { dismissToastsAbout } from "../ui/toasts";

import { EntrySheet } from "./EntrySheet";

/** Opens an entry's sheet. Its toast goes, since that holds the entry as it was before the edit. */
export function editEntry(entry: Entry): void {
  dismissToastsAbout(entry.id);
  openSheet(<EntrySheet entry={entry} />);
}
