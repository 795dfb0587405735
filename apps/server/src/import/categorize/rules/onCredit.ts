import { isAtShop, namesTrade, says, type RowFacts } from '../facts/row';
import { isBankCharge, isWithPerson } from '../facts/signs';
import type { Cue } from '../text/lexicon';
import { INCOME_TAX } from './moneyOut';
import { BORROWING, FEE, SAVINGS, TO_PERSON, TRANSFER, UNLINKED_CARD } from './placings';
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
  'card’s fee': read(FEE, (row) => isBankCharge(row) && !row.text.looksLikeShop),
  'income tax by card': INCOME_TAX,
  'invested by card': guessed(SAVINGS, (row) => says(row, 'broker') && !row.text.hasOwnWords),
  'sent by card': guessed(
    TO_PERSON,
    (row) => isWithPerson(row) && (row.text.isPerson || !says(row, 'wallet')) && !namesTrade(row),
  ),
  'shop on a card': proven(
    spendingOn,
    (row) => isAtShop(row) || namesTrade(row) || (row.text.looksLikeShop && !row.text.hasDirection),
  ),
  'balance sent back': read(TRANSFER, (row) => says(row, 'overpaid')),
  'another card paid': read(UNLINKED_CARD, (row) => {
    const namesCard = says(row, 'card', 'creditCard', 'issuer') && !says(row, 'cash', 'lineOfCredit');
    return namesCard && (!row.text.hasOwnWords || says(row, 'payment'));
  }),
  'balance drawn': read(BORROWING, (row) => {
    const isAdvance = says(row, 'proceeds') && row.text.isGenericName;
    return isAdvance || says(row, 'lineOfCredit') || row.text.leadsWithTransfer;
  }),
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
    const isShop = row.text.looksLikeShop && row.text.hasOwnWords;
    return says(row, ...PAYMENT_CUES) && !isShop && (!isMerchant(row) || says(row, 'issuer', 'storeCard'));
  }),
  'shop’s credit': read(refundOf, (row) => isMerchant(row) || row.text.looksLikeShop),
  'unknown credit': guessed((row) => [spendingOn(row)[0], 'default'], always),
};

/** Inside a loan or an investment account, nearly everything is the user's own money moving. */
export const IN_OTHER_ACCOUNT: Rules<RowFacts> = {
  'investment fee': read(FEE, (row) => row.isOut && isBankCharge(row)),
  'purchase from investments': read(spendingOn, (row) => row.isOut && isAtShop(row) && namesTrade(row)),
  'investment income': read(['other_income', 'interest'], (row) => says(row, 'interest')),
  invested: read(SAVINGS, always),
};
