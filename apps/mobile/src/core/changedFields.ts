/** A form sends only these, so that it cannot undo what another device changed meanwhile. */
export function changedFields<Fields extends object>(
  initial: NoInfer<Fields>,
  fields: Fields,
): Partial<Fields> {
  const changed = Object.entries(fields).filter(([name, value]) => value !== initial[name as keyof Fields]);
  return Object.fromEntries(changed) as Partial<Fields>;
}
