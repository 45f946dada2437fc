export function clampNumber(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns `value` modulo `modulus`, in `[0, modulus)` for a negative `value` too. */
export function wrapNumber(value: number, modulus: number): number {
  'worklet';
  return ((value % modulus) + modulus) % modulus;
}

/** Returns `[0, 1, …, count - 1]`. */
export function createRange(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}
