/** Returns the result of a lookup by `id`, or throws an error that names `parameterName`. */
export function requireRecord<T>(record: T | undefined, parameterName: string, id: string): T {
  if (record === undefined) throw new Error(`${parameterName} "${id}" is not in the catalogue`);
  return record;
}
