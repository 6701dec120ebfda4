/** A copy of `record` without the properties whose value is `undefined`, so that spreading it overwrites nothing. */
export function omitUndefined<Value extends object>(record: Value): Value {
  return Object.fromEntries(Object.entries(record).filter(([, value]) => value !== undefined)) as Value;
}
