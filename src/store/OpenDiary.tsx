import { createContext, type ReactNode, useContext, useState } from "react";
import { createStore, type StoreApi, useStore } from "zustand";

import type { DiaryRepository } from "../db/repository";
import type { Entry } from "../diary/entry";
import { type Services, useServices } from "../services/services";

type DiaryState = {
  diary: DiaryRepository;
  /** Each write makes a new revision, which tells readers to read again. */
  revision: number;
  /** The entry that was last logged or put back, for History to bring into view. */
  lastAdded: Entry | null;
  /** Delete all starts a new one, in which the dates that screens remember mean nothing. */
  era: number;
};

type DiaryStore = StoreApi<DiaryState>;

const DiaryContext = createContext<DiaryStore | null>(null);

type Props = {
  renderFailure: (error: unknown, retry: () => void) => ReactNode;
  children: ReactNode;
};

/** Opens the diary for its children, or shows why it could not. */
export function OpenDiary({ renderFailure, children }: Props) {
  const services = useServices();
  const [attempt, setAttempt] = useState(() => tryToOpen(services));

  if ("error" in attempt) {
    return renderFailure(attempt.error, () => setAttempt(tryToOpen(services)));
  }
  return <DiaryContext value={attempt.store}>{children}</DiaryContext>;
}

export function useDiaryStore(): DiaryStore {
  const store = useContext(DiaryContext);
  if (!store) throw new Error("The diary is not open");
  return store;
}

/** For a read in an event handler. What a screen shows comes from `useDiaryRevision`. */
export function useDiary(): DiaryRepository {
  return useDiaryStore().getState().diary;
}

export function useDiaryEra() {
  const store = useDiaryStore();
  return {
    era: useStore(store, (state) => state.era),
    startNewEra: () => store.setState(({ era }) => ({ era: era + 1 })),
  };
}

function tryToOpen(services: Services): { store: DiaryStore } | { error: unknown } {
  try {
    const diary = services.openDiary();
    return {
      store: createStore<DiaryState>(() => ({ diary, revision: 0, lastAdded: null, era: 0 })),
    };
  } catch (error) {
    return { error };
  }
}
