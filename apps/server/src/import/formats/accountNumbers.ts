const ACCOUNT_WORDS =
  'account|acct?|a/c|compte|cpte?|folio|card|crd|carte|visa|mastercard|savings?|sav|checking|chequing|chk|' +
  'dda|mma|share|member|membre|loc|marge|[ée]pargne|loan|pr[êe]t|mortgage|to|from|fr|tf|vers';

const HAS_LONG_NUMBER = /\d(?:[-#./ ]{0,2}\d){4}/;
/** Dates, times, sums and telephone numbers: digits that are no part of the number beside them. */
const OTHER_DIGITS = [
  String.raw`(?:19|20)\d\d([-/.])[01]?\d\2[0-3]?\d`,
  String.raw`(?:-?20[0-3]\d(?:0[1-9]|1[0-2])[0-3]\d){1,2}|20[0-3]\d-(?:0[1-9]|1[0-2]|20[0-3]\d)`,
  String.raw`[0-3]?\d([-.])[0-3]?\d\3(?:20)?\d\d`,
  String.raw`[0-3]?\d[/:]\d\d?(?:[/:]\d{2,4})?`,
  String.raw`(?<=CHECKCARD |PURCHASE |PMNT SENT )[01]\d[0-3]\d`,
  String.raw`\d{1,6}\.\d\d`,
  String.raw`(?:1[- ])?8(?:00|33|44|55|66|77|88)[-. ]\d{3}[-. ]?\d{4}`,
  String.raw`[2-9]\d\d[-. ]\d{3}[-.]?\d{4}(?= +[A-Z]{2}(?: |$))`,
].join('|');
/** Four digits that were cut already, and the public id of a company that sends payments. */
const NO_SECRET = String.raw`(?<=XXXX|xxxx|\*\*|\.\.|…)\d{4}|(?<=(?:PPD|WEB|CCD|CO|TEL|ARC) ID: ?)\d{9,10}`;
/** Digits in groups. After a space, a short group is more often a name's: `99 RANCH`, `7-ELEVEN`. */
const GROUPS = String.raw`\d\d(?: \d\d){2,}\b|\d+(?:[*x]{2,}\d{4}|[-#./]\d+| {1,2}\d{3,}\b(?![:/]\d\d?\b)|(?<=\d \d{3,4}) \d\d?(?= |$)| \d\d?$)*`;
const NUMBERS = new RegExp(
  String.raw`(?<!\d)(?:((?:${NO_SECRET}|${OTHER_DIGITS})(?![-./]?\d))|${GROUPS})`,
  'g',
);
const AFTER_ACCOUNT_WORD = new RegExp(
  String.raw`(?:(?<![a-z])(?:${ACCOUNT_WORDS})(?: ?(?:no|n°|nbr|num(?:ber|[ée]ro)?|ending(?: in)?))?[ .:#*x-]{0,16}|(?:xx|\*\*|\.\.|…)-?)$`,
  'i',
);
const AFTER_REFERENCE_WORD = /(?:(?:id|ref|conf|confirmation|transaction)[ #:]{0,3}|[\w-])$/i;
const AFTER_CHEQUE_OR_STORE = /\b(?:check|ch[eè]que|chq|store)[ #]{0,3}$/i;
const TRANSFER_WORD = /\b(?:transfer|transfert|xfer|tfr|trsf|virement)\b/i;
/** Direct deposits and debits carry their date as 260314. */
const SHORT_DATE = /^[123]\d(?:0[1-9]|1[0-2])(?:[0-2]\d|3[01])$/;
/** `FOREVER 21 0412`, `MOTEL 6 4410`. */
const END_OF_NAME = /^\d\d? +(?=\d+$)/;
const WORDS_BEFORE = 40;
const MOST_KEPT = 4;
/** Without its branch's digits, a bank account's number has at least this many. */
const ACCOUNT_DIGITS = 7;
const CARD_DIGITS = 13;

export function lastFourOf(number: string): string {
  return number.replace(/\D/g, '').slice(-MOST_KEPT);
}

/**
 * A bank's text with only the last four digits of every number that could be an account's. One that is worded as
 * an account becomes `XXXX1234`, and any other `#1234`, so that a reference is not taken for an account.
 * `ownDigits` is the number of the account that the text is from.
 */
export function maskAccountNumbers(text: string, ownDigits = ''): string {
  if (!HAS_LONG_NUMBER.test(text)) return text;
  // Banks leave out the branch's digits and the leading zeros, so look for the number's end.
  const ending = ownDigits.replace(/^0+/, '').slice(-ACCOUNT_DIGITS);
  return text.replace(NUMBERS, (number: string, kept: string | undefined, _a, _b, at: number) => {
    if (kept || number.length <= MOST_KEPT || /^\d{1,4}[*x]+\d{4}$/.test(number)) return number;
    const digits = number.replace(/\D/g, '');
    if (digits.length <= MOST_KEPT) return number;
    const before = text.slice(Math.max(0, at - WORDS_BEFORE), at);
    const isLong = digits.length >= ACCOUNT_DIGITS;
    const isAccount =
      digits.length >= CARD_DIGITS ||
      AFTER_ACCOUNT_WORD.test(before) ||
      (ending.length > MOST_KEPT && digits.includes(ending)) ||
      (isLong && TRANSFER_WORD.test(text) && !AFTER_REFERENCE_WORD.test(before));
    if (isAccount) return `XXXX${lastFourOf(digits)}`;
    if (!isLong && (SHORT_DATE.test(number) || AFTER_CHEQUE_OR_STORE.test(before))) return number;
    const [name = ''] = END_OF_NAME.exec(number) ?? [];
    if (number.length - name.length <= MOST_KEPT) return number;
    // A mark inside a code such as `RX01057` would make a word of its letters.
    const isMarked = !before.endsWith('#') && (isLong || !/[a-z]$/i.test(before));
    return `${name}${isMarked ? '#' : ''}${lastFourOf(digits)}`;
  });
}
