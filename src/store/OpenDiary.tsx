import { createContext, type ReactNode, useContext, useState } from "react";
import { useStore } from "zustand";

import type { DiaryReader } from "../db/repository";
import { type Services, useServices } from "../services/services";

import { openDiaryStore, type DiaryStore } from "./diaryStore";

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

/** For a single read. What a screen must keep up to date comes from `useDiaryRevision`. */
export function useDiary(): DiaryReader {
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
    return { store: openDiaryStore(services.openDiary()) };
  } catch (error) {
    return { error };
  }
}
