import { aDrink, aLeak, ALL_TIME, at, aVoid, day, days } from "../../../test/entries";
import { memoryRepository } from "../../../test/memoryRepository";
import { openSqlDiary } from "../../../test/sqlite";
import { defaultPresets } from "../../diary/presets";
import { defaultSettings } from "../../diary/settings";

const presets = [
  { id: "v", kind: "void", valueMl: 75, sortOrder: 0 },
  { id: "i", kind: "intake", valueMl: 330, sortOrder: 0 },
];
const settings = { nightStartMin: 480, nightEndMin: 960, volumeUnit: "floz" };

describe.each([
  ["the SQL repository", async () => (await openSqlDiary()).diary],
  ["the in-memory fake", memoryRepository],
])("%s", (_, open) => {
  let diary;
  beforeEach(async () => {
    diary = await open();
  });

  function save(...entries) {
    entries.forEach((entry) => diary.saveEntry(entry));
    return entries;
  }

  test("starts with no entries", () => {
    expect([
      diary.countEntries(),
      diary.span(),
      diary.latestEntries(5, Number.MAX_SAFE_INTEGER),
    ]).toEqual([0, null, []]);
  });

  test("starts with the default presets and settings", () => {
    expect([diary.presets(), diary.settings()]).toEqual([defaultPresets, defaultSettings]);
  });

  test.each([
    aVoid({ volumeMl: 2000, urgency: 0, leak: "full", padChanged: true, note: "Café 💧\n" }),
    aDrink({ type: "soup", volumeMl: 1, note: "'); DROP TABLE presets; --" }),
    aLeak({ ...at("1969-07-20 22:56", -240), leak: "moderate", note: "007" }),
  ])("gives back every field of a $kind", (entry) => {
    save(entry);

    expect(diary.entriesIn(ALL_TIME)).toEqual([entry]);
  });

  test("replaces an entry that is saved again", () => {
    const [, edited] = save(aVoid({ id: "a" }), aVoid({ id: "a", volumeMl: 250 }));

    expect(diary.entriesIn(ALL_TIME)).toEqual([edited]);
  });

  test("deletes only the given entry", () => {
    const [gone, kept] = save(aVoid(), aVoid());

    diary.deleteEntry(gone);

    expect(diary.entriesIn(ALL_TIME)).toEqual([kept]);
  });

  test("reads a range from its first local midnight to its last moment", () => {
    const edges = ["05-31 23:59:59.999", "06-01 00:00", "06-07 23:59:59.999", "06-08 00:00"];
    const [, first, last] = save(...edges.map((time) => aVoid(at(`2025-${time}`, 540))));

    expect(diary.entriesIn(days("2025-06-01", "2025-06-07"))).toEqual([first, last]);
  });

  test("interleaves the kinds by instant, then by creation", () => {
    const [third, second, first] = save(
      aVoid({ createdAt: 2 }),
      aDrink({ createdAt: 1 }),
      aLeak(at("2027-01-07 12:00", 540)),
    );

    expect(diary.entriesIn(ALL_TIME)).toEqual([first, second, third]);
  });

  test("keeps the order of the repeated hour", () => {
    const [later, earlier] = save(
      aVoid(at("2025-11-02 01:30", -300)),
      aVoid(at("2025-11-02 01:30", -240)),
    );

    expect(diary.entriesIn(days("2025-11-02"))).toEqual([earlier, later]);
  });

  test("gives the latest entries of all kinds, latest first", () => {
    const [, , third, fourth] = save(
      ...[aVoid, aLeak, aDrink, aVoid].map((make, occurredAt) => make({ occurredAt })),
    );

    expect(diary.latestEntries(2, Number.MAX_SAFE_INTEGER)).toEqual([fourth, third]);
  });

  describe("with entries on 1, 3, 3 and 6 January", () => {
    beforeEach(() => {
      save(
        aLeak(at("2027-01-01 09:00")),
        aVoid(at("2027-01-03 00:00")),
        aVoid(at("2027-01-03 23:59")),
        aDrink(at("2027-01-06 01:00", 540)),
      );
    });

    test("counts all kinds", () => {
      expect(diary.countEntries()).toBe(4);
    });

    test("spans the local dates", () => {
      expect(diary.span()).toEqual(days("2027-01-01", "2027-01-06"));
    });

    test.each([
      ["03", "earlier", 2, "03"],
      ["03", "earlier", 3, "01"],
      ["03", "later", 2, "03"],
      ["02", "later", 99, "06"],
    ])("walks from day %s, %s by %i entries, to day %s", (from, direction, count, reached) => {
      expect(diary.dayReached(day(`2027-01-${from}`), direction, count)).toBe(
        day(`2027-01-${reached}`),
      );
    });

    test("reaches no day beyond the last", () => {
      expect(diary.dayReached(day("2027-01-07"), "later", 1)).toBeNull();
    });
  });

  test("lists when each entry of a kind was last changed", () => {
    save(aVoid({ id: "a", updatedAt: 5 }), aDrink());

    expect(diary.updateTimes("void")).toEqual(new Map([["a", 5]]));
  });

  test("changes only the settings that are given", () => {
    diary.savePreferences({ settings: { lastExportRangeDays: 7 } });

    expect(diary.settings()).toEqual({ ...defaultSettings, lastExportRangeDays: 7 });
  });

  test("replaces the presets", () => {
    diary.savePreferences({ presets: presets.toReversed() });

    expect(diary.presets()).toEqual(presets);
  });

  test.each([
    ["later", 11, 200],
    ["as old", 10, 100],
    ["earlier", 9, 100],
  ])("on restore, keeps the later edit when the file's is %s", (_, updatedAt, volumeMl) => {
    save(aVoid({ id: "a", updatedAt: 10, volumeMl: 100 }));

    diary.restore({ entries: [aVoid({ id: "a", updatedAt, volumeMl: 200 })], presets, settings });

    expect(diary.entriesIn(ALL_TIME)).toMatchObject([{ volumeMl }]);
  });

  test("on restore, removes no entry", () => {
    save(aVoid());

    diary.restore({ entries: [aDrink()], presets, settings });

    expect(diary.countEntries()).toBe(2);
  });

  test("on restore, takes the presets and settings", () => {
    diary.restore({ entries: [], presets, settings });

    expect([diary.presets(), diary.settings()]).toEqual([
      presets,
      { ...defaultSettings, ...settings },
    ]);
  });

  test("on Delete all, keeps nothing but the accepted notice", () => {
    save(aVoid(), aDrink(), aLeak());
    diary.savePreferences({
      presets,
      settings: { ...settings, disclaimerAccepted: true, lastExportRangeDays: 7 },
    });

    diary.deleteAll();

    expect(diary.countEntries()).toBe(0);
    expect(diary.presets()).toEqual(defaultPresets);
    expect(diary.settings()).toEqual({ ...defaultSettings, disclaimerAccepted: true });
  });
});
