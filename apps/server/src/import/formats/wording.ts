import { fold } from '@savings-rate/domain/common/locale';

/** 1 is money in, −1 is money out. */
export type Direction = 1 | -1;

const PLAIN_IN = /^(?:credit|cr|c|deposit|depot|dslip|in|income|\+)$/;
const PLAIN_OUT = /^(?:debit|dr|db|d|withdrawal|retrait|check|cheque|out|expense|-)$/;
const TYPE_IN =
  /refund|return|revers|rembours|credit(?! card)|deposit|\bdep\b|depot|dividend|received|\bin$|cash ?back|reward/;
const TYPE_OUT =
  /debit|withdraw|retrait|purchase|achat|\bsale\b|\bfees?\b|frais|charge|check(?!out|ing)|cheque|\bpos\b|\batm\b|spend|\bsent\b|\bout$|installment/;
const TEXT_IN =
  /payroll|\bpaie\b|salary|salaire|paycheck|\bdir(?:ect)? dep|^(?:mobile |atm |e?check )?deposit|^depot|interest (?:paid|earned|received|credit)|refund|remboursement d.achat|transfer (?:received|from)/;
const TEXT_OUT =
  /purchase|\bachat|withdrawal|\bretrait|\bfee\b|\bfrais\b|service charge|interest charge|bill pay|^che(?:ck|que) ?#? ?\d|transfer (?:sent|to)\b/;
const CATEGORY_IN =
  /(?:income|revenus?|paychecks?|salary|salaire|wages|refunds?|remboursements?)$|^(?:pay|paie|payroll|bonus|deposits?|depots?|credits?|returns?)$/;
const CATEGORY_EITHER_WAY =
  /^(?:|payments?|paiements?|other|autres?|uncategori[sz]ed)$|transfer|virement|interest|interet|adjust|credit|reimburs|invest|saving|epargne/;
const UNDONE = /return|revers|rebate|waive|cancel|annul/;
const CARD_PAYMENT =
  /(?:pay?ment|pymt|paiemen ?t).{0,20}(?:thank|merci)|^(?:payment received|paiement recu)/i;

/** From a cell that says only debit or credit. */
export function plainDirection(cell: string): Direction | undefined {
  const word = fold(cell);
  return PLAIN_IN.test(word) ? 1 : PLAIN_OUT.test(word) ? -1 : undefined;
}

/** From a bank's word for a kind of row: `Sale`, `ACH_CREDIT`. A `Payment` goes either way. */
export function typeDirection(cell: string): Direction | undefined {
  const words = fold(cell).replaceAll('_', ' ');
  return plainDirection(words) ?? (TYPE_IN.test(words) ? 1 : TYPE_OUT.test(words) ? -1 : undefined);
}

/** From a category. One that could go either way says nothing, and any other is a kind of spending. */
export function categoryDirection(cell: string): Direction | undefined {
  const words = fold(cell);
  if (CATEGORY_IN.test(words)) return 1;
  return CATEGORY_EITHER_WAY.test(words) ? undefined : -1;
}

export function textDirection(description: string): Direction | undefined {
  const text = fold(description);
  if (UNDONE.test(text)) return undefined;
  return TEXT_IN.test(text) ? 1 : TEXT_OUT.test(text) ? -1 : undefined;
}

export function isPay(description: string): boolean {
  return /\b(?:payroll|paie|salary|salaire|dir(?:ect)? dep(?:osit)?)\b/i.test(description);
}

export function isCardPayment(description: string): boolean {
  return CARD_PAYMENT.test(description);
}

/** On a card, this pays it off. On another account it is a bill. */
export function isBarePayment(description: string): boolean {
  return /^(?:(?:online|mobile|internet|electronic|automatic) )?(?:payment|paiement|autopay)$/i.test(
    description,
  );
}

/** Not "New Balance" alone, which sells shoes. */
const BALANCE_LINE =
  /^(?:(?:beginning|opening|starting|previous|ending|closing|final|current|daily(?: ledger)?) bal(?:ance)?\b(?: as of| on\b| at\b|\W*$|\W*\d)|new balance as of|reconciliation balance adjustment|balance(?: (?:brought |carried )?forward| as of|\W*$)|solde (?:d.ouverture|de (?:cl[oô]ture|fermeture)|initial|final|pr[ée]c[ée]dent|report[ée]|au ))/i;
const TOTALS_LINE =
  /^(?:(?:grand |sub-? ?|transactions? )?totals?|totaux|sous-total|sum|somme|net|(?:new )?balance|solde)\b/i;

export function isBalanceLine(text: string): boolean {
  return BALANCE_LINE.test(text);
}

/** Not enough for a row that has a date, since merchants are called Total too. */
export function isTotalsLine(text: string): boolean {
  return TOTALS_LINE.test(text) || isBalanceLine(text);
}

/** Where a file has no status column, a hold's description starts with `Pending - 11/13 -`. */
export const PENDING_PREFIX = /^(?:pending|en attente) ?[-:–] ?(?:\d\d?\/\d\d? - )?/i;
