export const NO_FIGURE = "—";

/** One decimal, halves up, on integers: `toFixed` would round 28.75 down. */
export function oneDecimal(numerator: number, denominator: number): string {
  const tenths = Math.floor((numerator * 20 + denominator) / (denominator * 2));
  return `${Math.floor(tenths / 10)}.${tenths % 10}`;
}

export function percent(part: number, whole: number): string {
  return whole > 0 ? `${oneDecimal(part * 100, whole)}%` : NO_FIGURE;
}

export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;

export const capitalised = (word: string): string => word.charAt(0).toUpperCase() + word.slice(1);

export function sumOf<T>(items: readonly T[], valueOf: (item: T) => number): number {
  return items.reduce((sum, item) => sum + valueOf(item), 0);
}
