import { MAX_CENTS, type Cents } from '@savings-rate/domain/common/money';

export type DecimalMark = '.' | ',';

const LONGEST_AMOUNT = 40;
const PLAIN = /^-?\d+(?:\.\d\d?)?$|^-?\d(?:\.\d+)?E[-+]\d\d$/i;
const CURRENCY_SIGNS = /(?:US|CAN?|C)? ?\$(?: ?(?:US|CAN?)\b)?|[€£]|USD|CAD|EUR|GBP|AUD/gi;
const SIGNED = /^(?:([-+]?)([\d.,]+)|\(-?([\d.,]+)\)|([\d.,]+)(-|\+|DR|DB|CR))$/i;
const GROUPED = /^[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*$/;
const LAST_MARK = /([.,])(\d*)\D*$/;

/** The mark that an amount must be using for its cents. `1,234` and `1.234` could be either. */
export function decimalMarkOf(text: string): DecimalMark | undefined {
  if (text.length > LONGEST_AMOUNT) return undefined;
  const [, mark, decimals] = LAST_MARK.exec(text) ?? [];
  if (!mark) return undefined;
  const digits = text.replace(/[^\d.,]/g, '');
  return decimals?.length === 3 && GROUPED.test(digits) ? undefined : (mark as DecimalMark);
}

function unsignedCents(digits: string, fileMark: DecimalMark | undefined): Cents | undefined {
  let mark = decimalMarkOf(digits);
  if (!mark && /^\d+[.,]\d+$/.test(digits)) {
    // With nothing else to go by, 1,234 is a thousand here, and 1.234 could be anything.
    if (!fileMark && digits.includes('.')) return undefined;
    mark = fileMark;
  }
  const at = mark ? digits.lastIndexOf(mark) : -1;
  const whole = at < 0 ? digits : digits.slice(0, at);
  const decimals = at < 0 ? '' : digits.slice(at + 1);
  if (!/\d/.test(digits) || (mark && whole.includes(mark))) return undefined;
  if (/\D/.test(whole) && !GROUPED.test(whole)) return undefined;
  const thousandths = Number(decimals.padEnd(3, '0').slice(0, 3));
  return Number(whole.replace(/\D/g, '')) * 100 + Math.round(thousandths / 10);
}

/** An amount with the sign that the file wrote: `-$1,234.50`, `(12.00)`, `1 234,5 $`, `12.00 DR`. */
export function readAmount(text: string, fileMark?: DecimalMark): Cents | undefined {
  if (!text || text.length > LONGEST_AMOUNT) return undefined;
  let cents: Cents | undefined;
  if (PLAIN.test(text)) cents = Math.round(Number(text) * 100);
  else {
    const bare = text
      .replace(CURRENCY_SIGNS, '')
      .replace(/[−–]/, '-')
      // USAA puts a minus before every amount, and so two before a deposit.
      .replace(/^--(?=\d)/, '')
      .replace(/(?<!\d)\s|\s(?!\d)|\s(?=\d{3}(?!\d))|['’]/g, '');
    const [, before, plain, bracketed, suffixed, after = ''] = SIGNED.exec(bare) ?? [];
    cents = unsignedCents(plain ?? bracketed ?? suffixed ?? '', fileMark);
    if (cents && (before === '-' || bracketed || /^[-d]/i.test(after))) cents = -cents;
  }
  return cents === undefined || Math.abs(cents) > MAX_CENTS ? undefined : cents || 0;
}

export function isAmount(text: string): boolean {
  return readAmount(text, '.') !== undefined;
}
