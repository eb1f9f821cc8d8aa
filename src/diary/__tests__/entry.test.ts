import { at, aVoid } from "../../../test/entries";
import { byInstant, newEntry } from "../entry";

const moment = at("2027-01-07 03:05", 60);
const shared = {
  id: "a",
  ...moment,
  note: null,
  createdAt: moment.occurredAt,
  updatedAt: moment.occurredAt,
};

test.each([
  { kind: "void", volumeMl: null, urgency: null, leak: "none", activity: null, padChanged: false },
  { kind: "intake", type: "water", volumeMl: null },
  { kind: "leak", leak: "drops", urgency: null, activity: null, padChanged: false },
])("a new $kind starts with nothing measured or answered", (fields) => {
  expect(newEntry(fields.kind, "a", moment)).toEqual({ ...shared, ...fields });
});

test.each([
  ["instant", { occurredAt: 1, createdAt: 2, id: "b" }, { occurredAt: 2, createdAt: 1, id: "a" }],
  ["creation, at one instant", { createdAt: 1, id: "b" }, { createdAt: 2, id: "a" }],
  ["id, when all else is equal", { id: "a" }, { id: "b" }],
])("entries are ordered by %s", (_, earlier, later) => {
  expect(byInstant(aVoid(earlier), aVoid(later))).toBeLessThan(0);
  expect(byInstant(aVoid(later), aVoid(earlier))).toBeGreaterThan(0);
});
