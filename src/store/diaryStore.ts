import { createStore, type StoreApi } from "zustand";
import { shallow } from "zustand/shallow";

import type { DiaryRepository } from "../db/repository";
import type { Entry } from "../diary/entry";
import { localDayOf, type LocalDay } from "../diary/localTime";
import type { Preset } from "../diary/presets";
import type { Settings } from "../diary/settings";

/** One write. Each makes a new revision, which tells readers to read again. */
export type Revision = {
  /** The dates whose entries it changed. Null if it may have changed anything. */
  dates: LocalDay[] | null;
  previous: Revision | null;
};

type DiaryState = {
  diary: DiaryRepository;
  revision: Revision;
  /** Nearly every screen needs them, so they are read only when they may have changed. */
  settings: Settings;
  presets: Preset[];
  /** The entry that was last logged or put back, for History to bring into view. */
  lastAdded: Entry | null;
  /** Delete all starts a new one, in which the dates that screens remember mean nothing. */
  era: number;
};

export type DiaryStore = StoreApi<DiaryState>;

/** A write to a single entry: as it was, and as it is now. A deleted one is null. */
export type EntryChange = { before?: Entry; after: Entry } | { before: Entry; after: null };

let onlyStore: DiaryStore | undefined;

/** Always the same store, because a toast's Undo or Retry holds on to it through a crash screen. */
export function openDiaryStore(diary: DiaryRepository): DiaryStore {
  const state: DiaryState = {
    diary,
    revision: { dates: null, previous: null },
    settings: diary.settings(),
    presets: diary.presets(),
    lastAdded: null,
    era: 0,
  };
  onlyStore ??= createStore(() => state);
  onlyStore.setState(state);
  return onlyStore;
}

export function announceEntryChange(store: DiaryStore, { before, after }: EntryChange): void {
  const dates = [before, after].flatMap((entry) => (entry ? localDayOf(entry) : []));
  store.setState(({ revision, lastAdded }) => ({
    revision: { dates, previous: revision },
    // A copy, so that an entry put back twice is news both times.
    lastAdded: after && !before ? { ...after } : lastAdded,
  }));
}

export function announceAnyChange(store: DiaryStore): void {
  // On its own, so that readers hear of the change even if the read below meets damage.
  store.setState({ revision: { dates: null, previous: null } });
  store.setState(({ diary, settings }) => {
    const stored = diary.settings();
    return {
      settings: shallow(settings, stored) ? settings : stored,
      presets: diary.presets(),
    };
  });
}

/** The dates that have changed between two revisions. Null if that is not known. */
export function datesChanged(since: Revision, latest: Revision): LocalDay[] | null {
  const dates: LocalDay[] = [];
  for (let step: Revision | null = latest; step !== since; step = step.previous) {
    if (!step?.dates) return null;
    dates.push(...step.dates);
  }
  return dates;
}
