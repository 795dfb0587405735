import { isAtShop, namesTrade, says, type RowFacts } from '../facts/row';
import { isBankCharge, isBetweenPeople } from '../facts/signs';
import type { Cue } from '../text/lexicon';
import { INCOME_TAX } from './moneyOut';
import { always, guessed, proven, read, type Placing, type Rules } from './rule';
import { loanPayment, refundOf, spendingOn } from './spending';

const PAYMENT_RECEIVED: Placing = ['transfer', 'card_payment_received'];

const PAYMENT_CUES: Cue[] = [
  'payment',
  'transfer',
  'lineOfCredit',
  'deposit',
  'bank',
  'account',
  'cash',
  'cheque',
  'peer',
  'noise',
];

const isMerchant = (row: RowFacts): boolean =>
  namesTrade(row) || says(row, 'insurance', 'payLater', 'wallet', 'healthPlan');

/** Money out of a card or a line of credit. */
export const CHARGES: Rules<RowFacts> = {
  'card’s fee': read(['bills', 'fee'], (row) => isBankCharge(row) && !row.text.looksLikeShop),
  'income tax by card': INCOME_TAX,
  'invested by card': guessed(
    ['transfer', 'own_savings'],
    (row) => says(row, 'broker') && !row.text.hasOwnWords,
  ),
  'sent by card': guessed(
    ['other', 'to_person'],
    (row) => isBetweenPeople(row) && (row.text.isPerson || !says(row, 'wallet')) && !namesTrade(row),
  ),
  'shop on a card': proven(
    spendingOn,
    (row) => isAtShop(row) || namesTrade(row) || (row.text.looksLikeShop && !row.text.hasDirection),
  ),
  'balance sent back': read(['transfer', 'bank_transfer'], (row) => says(row, 'overpaid')),
  'another card paid': read(
    ['debt', 'unlinked_card'],
    (row) =>
      says(row, 'card', 'creditCard', 'issuer') &&
      !says(row, 'cash') &&
      !says(row, 'lineOfCredit') &&
      (!row.text.hasOwnWords || says(row, 'payment')),
  ),
  'balance drawn': read(
    ['transfer', 'borrowing'],
    (row) =>
      says(row, 'lineOfCredit') ||
      row.text.leadsWithTransfer ||
      (says(row, 'proceeds') && row.text.isGenericName),
  ),
  'cash advance': read(['other', 'cash'], (row) => says(row, 'cash', 'withdrawal') && !row.text.trade),
  'loan paid on credit': read(loanPayment, (row) => says(row, 'loan', 'mortgage')),
  'unknown charge': guessed(spendingOn, (row) => spendingOn(row)[1] === 'default'),
  'purchase on a card': proven(spendingOn, always),
};

/** Money into a card or a line of credit. */
export const CREDITS: Rules<RowFacts> = {
  'thanks for a payment': read(PAYMENT_RECEIVED, (row) => says(row, 'thanks') && !says(row, 'redeemed')),
  'card’s fee given back': read(['bills', 'refund'], isBankCharge),
  'card’s reward': read(
    ['other_income', 'reward'],
    (row) => says(row, 'reward', 'redeemed') && !(namesTrade(row) && row.text.looksLikeShop),
  ),
  'refund to a card': read(refundOf, (row) => says(row, 'refund', 'undone', 'purchase')),
  'payment to a card': read(PAYMENT_RECEIVED, (row) => {
    const isPaid = says(row, ...PAYMENT_CUES);
    const isShop =
      (isMerchant(row) && !says(row, 'issuer', 'storeCard')) ||
      (row.text.looksLikeShop && row.text.hasOwnWords);
    return isPaid && !isShop;
  }),
  'shop’s credit': read(refundOf, (row) => isMerchant(row) || row.text.looksLikeShop),
  'unknown credit': guessed((row) => [spendingOn(row)[0], 'default'], always),
};

/** Inside a loan or an investment account, nearly everything is the user's own money moving. */
export const IN_OTHER_ACCOUNT: Rules<RowFacts> = {
  'investment fee': read(['bills', 'fee'], (row) => row.isOut && isBankCharge(row)),
  'purchase from investments': read(spendingOn, (row) => row.isOut && isAtShop(row) && namesTrade(row)),
  'investment income': read(['other_income', 'interest'], (row) => says(row, 'interest')),
  invested: read(['transfer', 'own_savings'], always),
};
