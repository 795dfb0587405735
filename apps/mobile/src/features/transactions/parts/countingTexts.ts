import type { Reason } from '@savings-rate/domain/records/transaction';
import { defineTexts } from '../../../i18n/texts';

/** How a transaction counts. `{{why}}` is one of the reasons below. */
export const countingTexts = defineTexts('counting', {
  income: [
    '<b>Counts as income in {{month}}:</b> {{why}}.',
    '<b>Compte comme revenu en {{month}}\u00a0:</b> {{why}}.',
  ],
  spending: [
    '<b>Counts as spending in {{month}}:</b> {{why}}.',
    '<b>Compte comme dépense en {{month}}\u00a0:</b> {{why}}.',
  ],
  lessIncome: [
    '<b>Lowers {{month}}’s income:</b> {{why}}.',
    '<b>Réduit vos revenus en {{month}}\u00a0:</b> {{why}}.',
  ],
  lessSpending: [
    '<b>Lowers {{month}}’s spending:</b> {{why}}.',
    '<b>Réduit vos dépenses en {{month}}\u00a0:</b> {{why}}.',
  ],
  notCounted: ['<b>Not counted:</b> {{why}}.', '<b>Ne compte pas\u00a0:</b> {{why}}.'],
  split: [
    '<b>You split it:</b> in {{month}}, {{parts}}.',
    '<b>Vous l’avez fractionnée\u00a0:</b> en {{month}}, {{parts}}.',
  ],
  incomePart: ['{{amount}} counts as income', 'un montant de {{amount}} compte comme revenu'],
  spendingPart: ['{{amount}} counts as spending', 'un montant de {{amount}} compte comme dépense'],
  lessIncomePart: ['{{amount}} lowers income', 'un montant de {{amount}} réduit vos revenus'],
  lessSpendingPart: ['{{amount}} lowers spending', 'un montant de {{amount}} réduit vos dépenses'],
  notCountedPart: [
    '{{amount}} is a transfer, so it is not counted',
    'un montant de {{amount}} est un virement et ne compte pas',
  ],
  account_left_out: ['{{account}} is left out of your rate', 'le compte {{account}} est exclu de votre taux'],
  pending: ['it is still pending at your bank', 'elle est encore en attente à votre institution'],
  excluded: ['you excluded it from your rate', 'vous l’avez exclue de votre taux'],
  no_exchange_rate: [
    'we have no exchange rate for {{currency}}',
    'nous n’avons pas de taux de change pour la devise {{currency}}',
  ],
  unsure: [
    'We are not sure of this one. If it is wrong, change the category.',
    'Nous n’en sommes pas certains. Si c’est inexact, changez la catégorie.',
  ],
});

const REASON_TRANSLATIONS = {
  user: ['you put it in {{category}}', 'vous l’avez classée dans {{category}}'],
  lesson: ['you chose {{category}} for {{payee}}', 'vous avez choisi {{category}} pour {{payee}}'],
  pair: [
    'it is money moved between two of your accounts',
    'c’est de l’argent déplacé entre deux de vos comptes',
  ],
  card_payment: [
    'it pays one of your cards, and what counts is the card’s purchases',
    'elle paie une de vos cartes, et ce sont les achats de la carte qui comptent',
  ],
  card_payment_in_transit: [
    'it looks like a payment on its way to one of your cards, and what counts is the card’s purchases',
    'elle semble être un paiement en route vers une de vos cartes, et ce sont les achats de la carte qui comptent',
  ],
  card_payment_received: [
    'it is a payment arriving on your card, not new money',
    'c’est un paiement reçu sur votre carte, pas un revenu',
  ],
  own_savings: [
    'money moved to or from your own savings or investments is neither spent nor earned',
    'l’argent versé à votre épargne ou à vos placements, ou qui en est retiré, n’est ni dépensé ni gagné',
  ],
  retirement_withdrawal: [
    'it comes out of a retirement plan, so we took it for your own savings',
    'elle provient d’un régime de retraite, donc de votre propre épargne',
  ],
  bank_transfer: [
    'it is a transfer that names nobody else, so we took it for your own money moving',
    'ce virement ne nomme personne d’autre, alors nous y voyons votre propre argent qui circule',
  ],
  borrowing: [
    'borrowing and paying back are neither income nor spending; what the money buys is what counts',
    'emprunter et rembourser ne sont ni un revenu ni une dépense; c’est ce que l’argent achète qui compte',
  ],
  loan_side: [
    'it is the loan’s side of a payment, which counts where it left your account',
    'c’est l’arrivée d’un versement sur le prêt, et il compte dans le compte d’où il est parti',
  ],
  wallet: [
    'it moves your own money into or out of a wallet, and what counts is what the wallet pays and receives',
    'c’est votre argent qui entre dans un portefeuille ou en sort, et ce sont les paiements du portefeuille qui comptent',
  ],
  twin_recategorized: [
    'it is one side of a transfer, though you gave the other side another category',
    'c’est un côté d’un virement, même si vous avez classé l’autre côté autrement',
  ],
  unlinked_card: [
    'it pays a card that is not linked, so it stands in for purchases we cannot see',
    'elle paie une carte non liée et remplace donc des achats que nous ne voyons pas',
  ],
  card_not_covered: [
    'it pays a card whose data does not cover this date, so it stands in for purchases we cannot see',
    'elle paie une carte dont les données ne couvrent pas cette date et remplace donc des achats que nous ne voyons pas',
  ],
  left_out_account: [
    'it went to an account that is left out of your rate, so it stands in for what that account buys',
    'elle va à un compte exclu de votre taux et remplace donc les achats de ce compte',
  ],
  loan_payment: [
    'a loan or mortgage payment counts once and in full',
    'un versement sur un prêt ou une hypothèque compte une fois, en entier',
  ],
  pay: ['it reads as pay or a pension', 'son libellé indique une paie ou une rente'],
  regular_deposit: [
    'it comes in regularly from the same sender, as pay does',
    'ce dépôt revient régulièrement du même expéditeur, comme une paie',
  ],
  benefit: [
    'it reads as a benefit, a support payment or a tax refund',
    'son libellé indique une prestation, une pension alimentaire ou un remboursement d’impôt',
  ],
  interest: ['it is interest or a dividend', 'il s’agit d’intérêts ou de dividendes'],
  reward: ['it is a reward or cash back', 'il s’agit d’une récompense ou d’une remise en argent'],
  from_person: ['it reads as money from someone else', 'cet argent semble venir d’une autre personne'],
  deposit: [
    'it is a deposit of cash or a cheque, and we cannot see who it came from',
    'c’est un dépôt d’argent comptant ou de chèque dont nous ne voyons pas l’origine',
  ],
  unknown_sender: [
    'it came from a sender that we do not recognize',
    'elle vient d’un expéditeur que nous ne reconnaissons pas',
  ],
  income_tax: [
    'like tax withheld from pay, tax that you pay directly was never take-home money',
    'comme l’impôt retenu sur la paie, celui que vous versez vous-même n’a jamais fait partie de votre revenu net',
  ],
  refund: [
    'a refund is spending that came back, not income',
    'un remboursement est une dépense annulée, pas un revenu',
  ],
  reimbursement: [
    'it pays you back for something that you paid, so it is not income',
    'elle vous rembourse des frais que vous avez payés, ce n’est donc pas un revenu',
  ],
  returned_payment: [
    'it undoes a payment that was returned or cancelled',
    'elle contrepasse un paiement refusé ou annulé',
  ],
  fee: ['it is a fee or interest charged', 'il s’agit de frais ou d’intérêts facturés'],
  cash: [
    'we cannot see what cash buys, so the withdrawal counts',
    'nous ne voyons pas ce que l’argent comptant achète, alors le retrait compte',
  ],
  cheque: ['it is a cheque that you wrote', 'c’est un chèque que vous avez fait'],
  to_person: ['it reads as money sent to someone else', 'cet argent semble aller à une autre personne'],
  merchant: [
    'we recognize {{payee}}, which goes in {{category}}',
    'nous reconnaissons {{payee}}, classé dans {{category}}',
  ],
  wording: ['the bank’s text reads as {{category}}', 'son libellé correspond à {{category}}'],
  merchant_code: [
    'the merchant’s type of business falls under {{category}}',
    'le type de commerce correspond à {{category}}',
  ],
  provider: [
    'your bank’s own category points to {{category}}',
    'la catégorie de votre institution correspond à {{category}}',
  ],
  default: [
    'nothing in the bank’s text says what it is, so it is in {{category}}',
    'rien dans son libellé n’indique sa nature, alors elle est dans {{category}}',
  ],
} as const satisfies Record<Reason, readonly [string, string]>;

/** Why a transaction has its category. */
export const reasonTexts = defineTexts('reason', REASON_TRANSLATIONS);
