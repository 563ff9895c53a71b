import { useState } from 'react';

/** Returns `value`, or while `isLatched`, the last value from before. Compares by identity. */
export function useLatchedValue<Value>(value: Value, isLatched: boolean): Value {
  const [latchedValue, setLatchedValue] = useState(value);
  if (!isLatched && latchedValue !== value) setLatchedValue(value);
  return isLatched ? latchedValue : value;
}
