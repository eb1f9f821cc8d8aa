/** A control goes by its whole label, or by as much of it as comes before a comma. */
export function labelPattern(name: string | RegExp): RegExp {
  if (name instanceof RegExp) return name;
  return new RegExp(`^${name.replace(/[()?.+*]/g, "\\$&")}(, |$)`);
}
