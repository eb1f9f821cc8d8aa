/** Markup that is safe to place in a page. */
export type Html = { markup: string };

type Part = string | number | Html | null | undefined | Part[];

/** A template tag that escapes every text placed in it, so that a note can never become markup. */
export function html(strings: TemplateStringsArray, ...parts: Part[]): Html {
  return { markup: strings.map((markup, index) => markup + render(parts[index])).join("") };
}

function render(part: Part): string {
  if (part === null || part === undefined) return "";
  if (Array.isArray(part)) return part.map(render).join("");
  if (typeof part === "object") return part.markup;
  return String(part)
    .replaceAll("&", "&amp;")
    .replaceAll("<", "&lt;")
    .replaceAll(">", "&gt;")
    .replaceAll('"', "&quot;");
}
