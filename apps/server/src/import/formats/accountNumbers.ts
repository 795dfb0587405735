const ACCOUNT_WORDS =
  'account|acct?|a/c|compte|cpte?|folio|card|crd|carte|visa|mastercard|savings?|sav|checking|chequing|chk|' +
  '[ée]pargne|loan|pr[êe]t|mortgage|to|from|fr|tf|vers';
const NUMBER = String.raw`\d(?:[-#]?\d){4,}`;

const HAS_LONG_NUMBER = /\d(?:[ -]?\d){4}/;
const CARD_NUMBER = /\d{13,}|\b\d{4}([ -])(?:\d{4}\1\d{4}\1\d{3,4}|\d{6}\1\d{5})\b/g;
const AFTER_ACCOUNT_WORD = new RegExp(
  String.raw`((?<![a-z])(?:${ACCOUNT_WORDS})(?: (?:no|number|num[ée]ro|ending(?: in)?))?[ .:#*x-]{0,16})(${NUMBER})`,
  'gi',
);
const TRANSFER_WORD = /\b(?:transfer|transfert|xfer|tfr|trsf|virement)\b/i;
const NOT_A_REFERENCE = /(?<!(?:id|ref|conf|confirmation|transaction)[ #:]{0,3}|[\w-])\d(?:-?\d){6,}/gi;
const ISO_DAY = /^\d{4}-\d\d-\d\d$/;

export function lastFourOf(number: string): string {
  return number.replace(/\D/g, '').slice(-4);
}

function masked(number: string): string {
  return ISO_DAY.test(number) ? number : `XXXX${lastFourOf(number)}`;
}

/**
 * A bank's text with only the last four digits of the account and card numbers in it. Store numbers and
 * references stay. `ownDigits` is the number of the account that the text is from.
 */
export function maskAccountNumbers(text: string, ownDigits = ''): string {
  if (!HAS_LONG_NUMBER.test(text)) return text;
  let safe = text
    .replace(CARD_NUMBER, masked)
    .replace(AFTER_ACCOUNT_WORD, (_, words: string, number: string) => words + masked(number));
  if (TRANSFER_WORD.test(safe)) safe = safe.replace(NOT_A_REFERENCE, masked);
  // Banks leave out the branch's digits and the leading zeros, so look for the number's end.
  const ending = ownDigits.replace(/^0+/, '').slice(-7);
  if (ending.length <= 4) return safe;
  return safe.replace(/\d(?:-?\d){4,}/g, (number) =>
    number.replaceAll('-', '').includes(ending) ? masked(number) : number,
  );
}
