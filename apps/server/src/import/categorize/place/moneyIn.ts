import { kindOf } from '@savings-rate/domain/transactions/categories';
import type { Verdict } from '@savings-rate/domain/records/transaction';
import { isAtShop, namesTrade, says, verdict, type Entry } from '../entry';
import { BANK_TRANSFER } from './moneyOut';
import {
  isBankCharge,
  isBankTransfer,
  isBetweenPeople,
  isLoan,
  isOwnSavings,
  isRevolving,
  namesAccount,
} from './signs';
import { moneyBack, providerCategoryOf } from './spending';
import { isChosenSum } from './sums';

const PAY = verdict('pay', 'pay');
const BENEFIT = verdict('other_income', 'benefit');
export const FROM_PERSON = verdict('other_income', 'from_person', 'always');

type Rule = (entry: Entry) => Verdict | undefined;

function fromPeople(entry: Entry): Verdict | undefined {
  if (!isBetweenPeople(entry) || says(entry, 'broker')) return undefined;
  if (isBankCharge(entry) && says(entry, 'fee')) return verdict('bills', 'refund');
  if (says(entry, 'wallet') && says(entry, 'refund')) return moneyBack(entry, 'refund');
  if (says(entry, 'payroll') && !entry.text.isPerson) return PAY;
  return says(entry, 'advance') && entry.text.isKnownName ? undefined : FROM_PERSON;
}

function fromGovernment(entry: Entry): Verdict | undefined {
  if (says(entry, 'purchase') || says(entry, 'loan', 'mortgage')) return undefined;
  if (says(entry, 'pension')) return PAY;
  if (says(entry, 'tax'))
    return says(entry, 'refund') || !says(entry, 'payroll', 'pay') ? BENEFIT : undefined;
  if (says(entry, 'reimbursement') || (says(entry, 'retirement') && !says(entry, 'benefit')))
    return undefined;
  if (says(entry, 'government'))
    return says(entry, 'payroll', 'pay') && !says(entry, 'benefit') ? PAY : BENEFIT;
  if (says(entry, 'state') && says(entry, 'refund')) return { ...BENEFIT, doubt: 'always' };
  if (!says(entry, 'benefit')) return undefined;
  // An insurer's "benefit" may repay a bill or replace pay.
  if (says(entry, 'healthPlan') || (says(entry, 'claim') && !entry.text.isGenericName)) return undefined;
  return says(entry, 'insurance', 'claim') ? { ...BENEFIT, doubt: 'always' } : BENEFIT;
}

function fromEmployer(entry: Entry): Verdict | undefined {
  const isRepaid = says(entry, 'reimbursement') || (says(entry, 'expensePlan') && !says(entry, 'payroll'));
  if (isRepaid && !entry.text.leadsWithTransfer) return moneyBack(entry, 'reimbursement');
  if (says(entry, 'advance') && (entry.text.isKnownName || !says(entry, 'payroll'))) return undefined;
  if (says(entry, 'payroll')) return entry.text.leadsWithTransfer && namesAccount(entry) ? undefined : PAY;
  if (says(entry, 'bonus') && !entry.text.isGenericName && !says(entry, 'bank', 'issuer', 'broker'))
    return PAY;
  if (says(entry, 'claim')) return moneyBack(entry, 'reimbursement');
  const isOthersWord =
    says(entry, 'payLater', 'wallet', 'refund', 'proceeds') || entry.text.leadsWithTransfer;
  return says(entry, 'pay') && !isOthersWord && !isAtShop(entry) ? PAY : undefined;
}

function fromBank(entry: Entry): Verdict | undefined {
  const isFeeBack = says(entry, 'fee') && (entry.text.isGenericName || says(entry, 'reward'));
  if (isFeeBack || (isBankCharge(entry) && says(entry, 'refund', 'undone')))
    return verdict('bills', 'refund');
  if (isAtShop(entry) || (says(entry, 'transfer') && says(entry, 'savings', 'account'))) return undefined;
  if (says(entry, 'interest')) return verdict('other_income', 'interest');
  if (says(entry, 'redeemed') && says(entry, 'maybeSavings', 'likelySavings'))
    return verdict('transfer', 'own_savings');
  const isReward = says(entry, 'reward') || (says(entry, 'redeemed') && !isOwnSavings(entry));
  return isReward ? verdict('other_income', 'reward') : undefined;
}

/** "Advance" or "Funding" with a round sum, from a lender that we do not know. */
const isUnnamedLoan = (entry: Entry): boolean =>
  says(entry, 'proceeds') &&
  isChosenSum(entry) &&
  !entry.text.isKnownName &&
  !namesTrade(entry.text) &&
  !isOwnSavings(entry);

function borrowed(entry: Entry): Verdict | undefined {
  if (says(entry, 'refund')) return undefined;
  const isFromCard = says(entry, 'creditCard', 'card') && (isBankTransfer(entry) || says(entry, 'cash'));
  if (isRevolving(entry) || isFromCard || says(entry, 'cashAdvance')) return verdict('transfer', 'borrowing');
  if (!isLoan(entry)) return isUnnamedLoan(entry) ? verdict('transfer', 'borrowing', 'always') : undefined;
  // A mortgage servicer mostly sends back escrow.
  return verdict(
    'transfer',
    'borrowing',
    says(entry, 'mortgage') && !says(entry, 'proceeds') ? 'always' : undefined,
  );
}

function fromOwnSavings(entry: Entry): Verdict | undefined {
  if (!isOwnSavings(entry)) return undefined;
  if (says(entry, 'maybeInterest') && !says(entry, 'transfer'))
    return verdict('other_income', 'interest', 'always');
  return says(entry, 'retirement')
    ? verdict('transfer', 'retirement_withdrawal', 'always')
    : verdict('transfer', 'own_savings');
}

function fromMerchant(entry: Entry): Verdict | undefined {
  if (says(entry, 'wager')) return moneyBack(entry, 'refund', 'always');
  // A school's "refund" is often a loan or a grant passed on.
  if (says(entry, 'refund'))
    return moneyBack(entry, 'refund', says(entry, 'school') && !isAtShop(entry) ? 'always' : undefined);
  if (says(entry, 'platform') && (says(entry, 'cashOut') || !says(entry, 'purchase', 'wallet'))) return PAY;
  // Insurers also pay out annuities and plans, in larger sums than claims.
  if (says(entry, 'insurance', 'healthPlan')) return moneyBack(entry, 'reimbursement', 'if_large');
  if (says(entry, 'payLater', 'wallet')) return moneyBack(entry, 'refund');
  const isDeposit =
    says(entry, 'cash', 'cheque', 'cashOut', 'deposit', 'directDeposit') && !says(entry, 'purchase');
  const isShop = namesTrade(entry.text) || says(entry, 'undone');
  return isAtShop(entry) && isShop && !isDeposit ? moneyBack(entry, 'refund') : undefined;
}

function transferredIn(entry: Entry): Verdict | undefined {
  if (!isBankTransfer(entry)) return undefined;
  if (namesAccount(entry)) return BANK_TRANSFER;
  if (entry.text.isPerson) return FROM_PERSON;
  return says(entry, 'company') ? undefined : BANK_TRANSFER;
}

function deposited(entry: Entry): Verdict | undefined {
  const { text } = entry;
  if (says(entry, 'cash', 'cheque') && (!text.isKnownName || says(entry, 'bank')))
    return verdict('other_income', 'deposit', 'always');
  const isFromAccount = namesAccount(entry) || says(entry, 'issuer');
  if (isFromAccount && !namesTrade(text) && !says(entry, 'directDeposit', 'purchase')) return BANK_TRANSFER;
  const provided = providerCategoryOf(entry);
  return provided && kindOf(provided) === 'income' ? verdict(provided, 'provider') : undefined;
}

/** The first rule that has an answer decides. */
const RULES: readonly Rule[] = [
  fromPeople,
  fromGovernment,
  fromEmployer,
  fromBank,
  borrowed,
  fromOwnSavings,
  fromMerchant,
  transferredIn,
  deposited,
];

/** Money into a checking or savings account. The sender's history may still settle an unknown one. */
export function guessMoneyIn(entry: Entry): Verdict {
  for (const rule of RULES) {
    const guess = rule(entry);
    if (guess) return guess;
  }
  return verdict('other_income', 'unknown_sender', 'always');
}
