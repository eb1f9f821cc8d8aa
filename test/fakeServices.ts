import type { DiaryRepository } from "../src/db/repository";
import type { PhoneLocale } from "../src/i18n/conventions";
import type {
  DateTimeRequest,
  ExportedFile,
  PickedFile,
  Services,
  Size,
} from "../src/services/services";

import { LONDON } from "./zones";

const CACHE = "file:///cache/";
const BUGS = [TypeError, ReferenceError, RangeError];

/** Services that record what the app asks of the phone. Each can be told to fail. */
export function fakeServices(diary: DiaryRepository) {
  const cache = new Map<string, string>();
  const shared: { name: string; uri: string; mimeType: string; text: string }[] = [];
  let lastId = 0;

  async function store(name: string, text: string) {
    const uri = `${CACHE}${++lastId}/${name}`;
    cache.set(uri, text);
    return { name, uri };
  }

  const services = {
    appVersion: "1.2.3",
    openDiary: jest.fn(() => diary),
    isDiaryDamaged: jest.fn(() => false),
    repairDiary: jest.fn<number, []>(),
    removeDamagedDiaries: jest.fn(),
    saveToFolder: null,
    clock: { now: () => Date.now(), zone: jest.fn(LONDON), style: jest.fn<12 | 24, []>(() => 24) },
    newId: () => `new-${++lastId}`,
    phoneLocale: jest.fn((): PhoneLocale => ({ languages: ["en-GB"], region: "GB" })),
    hapticTap: jest.fn(),
    hideSplash: jest.fn(),
    // A failure that a test arranges is a plain Error. These are bugs, and logging one fails the test.
    reportError: jest.fn((error: unknown) => {
      if (BUGS.some((bug) => error instanceof bug)) console.error(error);
    }),
    pickDateTime: jest.fn<void, [DateTimeRequest]>(),
    pickFile: jest.fn<Promise<PickedFile | null>, []>(),
    createFile: jest.fn((name: string) => store(name, "")),
    appendText: jest.fn(
      async ({ uri }: ExportedFile, text: string) => void cache.set(uri, cache.get(uri) + text),
    ),
    removeFile: jest.fn(({ uri }: ExportedFile) => void cache.delete(uri)),
    capturePng: jest.fn((name: string, _view: unknown, _pixels: Size) => store(name, "")),
    printPdf: jest.fn((name: string, html: string, _page: Size) => store(name, html)),
    removeExportedFiles: jest.fn(),
    share: jest.fn(async ({ name, uri }: { name: string; uri: string }, mimeType: string) => {
      const text = cache.get(uri);
      // As strict as Android, which shares only a file:// address inside the app's own folders.
      if (text === undefined) throw new Error(`${uri} is not a file in the cache`);
      shared.push({ name, uri, mimeType, text });
    }),
  } satisfies Services;

  return { services, shared };
}

export function aFile(content: string | Uint8Array) {
  const bytes = Buffer.from(content);
  return {
    sizeBytes: bytes.length,
    read: jest.fn(async () => new Uint8Array(bytes)),
    discard: jest.fn(),
  };
}
