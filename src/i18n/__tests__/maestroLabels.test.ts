import { readdirSync, readFileSync } from "node:fs";

import { parseAllDocuments, visit } from "yaml";

import { flatTexts } from "../../../test/texts";
import en from "../locales/en.json";

const SELECTORS = [
  "tapOn",
  "assertVisible",
  "assertNotVisible",
  "visible",
  "element",
  "text",
  "rightOf",
];

const texts = Object.values(flatTexts(en)).map((text) =>
  text.replace("{{word}}", en.settings.deleteAllWord),
);

/** The texts that stand under any of those keys in a flow. */
function valuesIn(flow, keys) {
  const values = [];
  visit(parseAllDocuments(readFileSync(`.maestro/${flow}`, "utf8")).at(-1), {
    Pair(_, { key, value }) {
      if (keys.includes(key.value) && typeof value.value === "string") values.push(value.value);
    },
  });
  return values;
}

/** A label is texts joined by commas. Beside a `.*`, the start or end of a text will do. */
function isMadeOf(known, selector) {
  const parts = selector
    .replace(/\d+ mL/, "{{volume}}")
    .replaceAll("\\", "")
    .split(/, |\.\*/);
  const fits = (text, part) =>
    text === part || (selector.includes(".*") && part.length > 12 && text.includes(part));
  return parts.every(
    (part) => ["", "{{volume}}"].includes(part) || known.some((text) => fits(text, part)),
  );
}

const flows = readdirSync(".maestro", { recursive: true }).filter((file) => file.endsWith(".yaml"));

test.each(flows)("every label in %s is one of the app's texts", (flow) => {
  const known = [...texts, ...valuesIn(flow, ["inputText"])];
  const labels = valuesIn(flow, SELECTORS).filter((selector) => !selector.startsWith("${"));

  expect(labels.filter((label) => !isMadeOf(known, label))).toEqual([]);
});

test("a label that the app does not have is noticed", () => {
  expect(valuesIn("start.yaml", SELECTORS)).toContain("Got it");
  expect(isMadeOf(texts, "Got it now")).toBe(false);
});
