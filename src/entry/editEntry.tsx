import { type Entry, entryKey } from "../diary/entry";
import { openSheet } from "../ui/sheet/sheets";
import { dismissToast } from "../ui/toast/toasts";

import { EntrySheet } from "./EntrySheet";

/** Opens an entry's sheet. Its toast goes, since that holds the entry as it was before the edit. */
export function editEntry(entry: Entry): void {
  dismissToast(entryKey(entry));
  openSheet(<EntrySheet purpose="edit" entry={entry} />);
}
