import { kindOf } from '@savings-rate/domain/categories';
import type { Verdict } from '@savings-rate/domain/records/transaction';
import { isAtShop, namesTrade, says, verdict, type Entry } from '../entry';
import { isBankTransfer, isBetweenPeople, isLoan, isOwnSavings, isRevolving } from './signs';
import { moneyBack, providerCategoryOf } from './spending';

const PAY = verdict('pay', 'pay');
const BENEFIT = verdict('other_income', 'benefit');
const FROM_PERSON = verdict('other_income', 'from_person', 'always');
const BANK_TRANSFER = verdict('transfer', 'bank_transfer', 'always');

type Rule = (entry: Entry) => Verdict | undefined;

function fromPeople(entry: Entry): Verdict | undefined {
  if (!isBetweenPeople(entry) || says(entry, 'broker')) return undefined;
  if (says(entry, 'fee') && entry.text.isGenericName) return verdict('bills', 'refund');
  if (says(entry, 'wallet') && says(entry, 'refund')) return moneyBack(entry, 'refund');
  if (says(entry, 'payroll') && !entry.text.isPerson) return PAY;
  return says(entry, 'advance') && entry.text.isKnownName ? undefined : FROM_PERSON;
}

function fromGovernment(entry: Entry): Verdict | undefined {
  if (says(entry, 'purchase') || says(entry, 'loan', 'mortgage')) return undefined;
  if (says(entry, 'pension')) return PAY;
  if (says(entry, 'tax'))
    return says(entry, 'refund') || !says(entry, 'payroll', 'pay') ? BENEFIT : undefined;
  if (says(entry, 'reimbursement')) return undefined;
  if (says(entry, 'government'))
    return says(entry, 'payroll', 'pay') && !says(entry, 'benefit') ? PAY : BENEFIT;
  if (!says(entry, 'benefit')) return undefined;
  // An insurer's "benefit" may repay a bill or replace pay.
  return says(entry, 'insurance', 'healthPlan') ? undefined : BENEFIT;
}

function fromEmployer(entry: Entry): Verdict | undefined {
  if (says(entry, 'reimbursement', 'expensePlan') && !isBankTransfer(entry))
    return moneyBack(entry, 'reimbursement');
  if (says(entry, 'advance', 'purchase')) return undefined;
  if (says(entry, 'payroll'))
    return says(entry, 'retirement', 'broker') && entry.text.isKnownName ? undefined : PAY;
  const isOthersWord = says(entry, 'payLater', 'wallet', 'transfer', 'broker', 'refund', 'loan');
  return says(entry, 'pay') && !isOthersWord && !isAtShop(entry) ? PAY : undefined;
}

function fromBank(entry: Entry): Verdict | undefined {
  if (isAtShop(entry) && !says(entry, 'fee')) return undefined;
  if (says(entry, 'fee', 'interest') && says(entry, 'refund', 'undone')) return verdict('bills', 'refund');
  if (says(entry, 'transfer')) return undefined;
  if (says(entry, 'interest')) return verdict('other_income', 'interest');
  if (says(entry, 'reward')) return verdict('other_income', 'reward');
  return says(entry, 'fee') && entry.text.isGenericName ? verdict('bills', 'refund') : undefined;
}

function borrowed(entry: Entry): Verdict | undefined {
  if (says(entry, 'refund')) return undefined;
  const isFromCard = says(entry, 'creditCard', 'card') && (isBankTransfer(entry) || says(entry, 'cash'));
  if (isRevolving(entry) || isFromCard) return verdict('transfer', 'borrowing');
  if (!isLoan(entry)) return undefined;
  // A mortgage servicer mostly sends back escrow.
  return verdict(
    'transfer',
    'borrowing',
    says(entry, 'mortgage') && !says(entry, 'proceeds') ? 'always' : undefined,
  );
}

function fromOwnSavings(entry: Entry): Verdict | undefined {
  if (!isOwnSavings(entry)) return undefined;
  return says(entry, 'retirement')
    ? verdict('transfer', 'retirement_withdrawal', 'always')
    : verdict('transfer', 'own_savings');
}

function fromMerchant(entry: Entry): Verdict | undefined {
  // A school's "refund" is often a loan or a grant passed on.
  if (says(entry, 'refund'))
    return moneyBack(entry, 'refund', says(entry, 'school') && !isAtShop(entry) ? 'always' : undefined);
  if (says(entry, 'platform') && (says(entry, 'cashOut') || !says(entry, 'purchase'))) return PAY;
  if (says(entry, 'insurance', 'healthPlan')) return moneyBack(entry, 'reimbursement');
  if (says(entry, 'payLater', 'wallet')) return moneyBack(entry, 'refund');
  const isDeposit = says(entry, 'cash', 'cheque', 'cashOut', 'deposit', 'directDeposit');
  return says(entry, 'purchase') || (isAtShop(entry) && !isDeposit) ? moneyBack(entry, 'refund') : undefined;
}

function transferredIn(entry: Entry): Verdict | undefined {
  if (!isBankTransfer(entry)) return undefined;
  const namesAccount = says(entry, 'account', 'bank') || entry.text.accountDigits.length > 0;
  if (namesAccount) return BANK_TRANSFER;
  if (entry.text.isPerson) return FROM_PERSON;
  return says(entry, 'company') ? undefined : BANK_TRANSFER;
}

function deposited(entry: Entry): Verdict | undefined {
  const { text } = entry;
  if (says(entry, 'cash', 'cheque') && !text.isKnownName) return verdict('other_income', 'deposit', 'always');
  if (says(entry, 'bank', 'account', 'issuer') && !namesTrade(text) && !says(entry, 'directDeposit'))
    return BANK_TRANSFER;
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
