import { generateDiary } from "../../dev/samples/generateDiary";
import { addEntries } from "../../dev/samples/samples";
import { aVoid, day, days, NOW } from "../../test/entries";
import { openSqlDiary } from "../../test/sqlite";
import { openSqlRepository } from "../db/sqlRepository";
import { localTimeOf } from "../diary/localTime";
import { readShortDiary } from "../export/openingRange";
import { latestPage, pageAt, withEarlierPage, withLaterPage } from "../history/pages";
import { readHistory } from "../history/readHistory";
import { readLog } from "../log/readLog";
import { readRange } from "../report/readRange";

/** Each step of SQLite's plan for each statement that an action runs. */
async function plansOf(action) {
  const { connection, diary } = await openSqlDiary();
  addEntries(diary, generateDiary({ count: 1000, now: NOW }));
  const steps = [];
  const explain = (sql, params) =>
    steps.push(
      ...connection.all(`EXPLAIN QUERY PLAN ${sql}`, params).map(({ detail }) => ({ sql, detail })),
    );

  action(
    openSqlRepository({
      exec: connection.exec,
      all(sql, params) {
        explain(sql, params);
        return connection.all(sql, params);
      },
      run: (sql, [params]) => explain(sql, params),
    }),
  );
  return steps;
}

function readsEveryRow({ sql, detail }) {
  const stopsEarlyOnAnIndex = /USING (COVERING )?INDEX/.test(detail) && sql.includes("LIMIT");
  const scans = /^SCAN \w+_entries/.test(detail) && !stopsEarlyOnAnIndex;
  const sorts = sql.includes("_entries") && detail === "USE TEMP B-TREE FOR ORDER BY";
  return scans || sorts;
}

const december = day("2026-12-20");

test.each([
  ["opening on Log", (diary) => readLog(diary, NOW)],
  ["saving", (diary) => diary.saveEntry(aVoid())],
  ["deleting", (diary) => diary.deleteEntry(aVoid())],
  ["paging History back", (diary) => readHistory(diary, withEarlierPage(diary, latestPage))],
  ["jumping and paging forward", (diary) => withLaterPage(diary, pageAt(diary, december))],
  [
    "reading a chart range",
    (diary) => readRange(diary, days("2026-12-01", "2026-12-31"), localTimeOf(NOW)),
  ],
  ["finding the latest diary", (diary) => readShortDiary(diary, localTimeOf(NOW))],
])("%s scans and sorts no entry table", async (_, action) => {
  expect((await plansOf(action)).filter(readsEveryRow)).toEqual([]);
});

test("a query that does read every row is recognised", async () => {
  expect((await plansOf((diary) => diary.updateTimes("void"))).filter(readsEveryRow)).toHaveLength(
    1,
  );
});
