/** Money is whole cents. On a transaction, positive is money out. */
export type Cents = number;

/** One billion dollars: small enough that a conversion stays within exact integers. */
export const MAX_CENTS = 100_000_000_000;

export const HOME_CURRENCIES = ['USD', 'CAD'] as const;
export type HomeCurrency = (typeof HOME_CURRENCIES)[number];

/** `top / bottom` for a positive `bottom`, rounded half away from zero and never −0. */
export function roundedRatio(top: number, bottom: number): number {
  return Math.sign(top) * Math.floor((2 * Math.abs(top) + bottom) / (2 * bottom)) || 0;
}

export function sumOf<Item>(items: Iterable<Item>, amountOf: (item: Item) => number): number {
  let total = 0;
  for (const item of items) total += amountOf(item);
  return total;
}

/** `-1234` is `-12.34`: the spelling for files and programs, not for people. */
export function toDecimal(cents: Cents): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}
