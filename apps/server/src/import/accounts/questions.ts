import { localized, type Localized } from '@savings-rate/domain/common/locale';
import { Refusal } from '@savings-rate/domain/common/refusal';
import type { Question } from '@savings-rate/domain/linking/statements';
import { aboutFile } from '../formats/refusals';

const CODES: Readonly<Record<Question['field'], string>> = {
  dateOrder: 'date_order',
  purchaseSign: 'purchase_sign',
  accountType: 'account_type',
  accountId: 'which_account',
  accountName: 'which_account',
};

function wordsOf(question: Question): Localized {
  switch (question.field) {
    case 'dateOrder': {
      const written = question.examples[0]?.written ?? '';
      return localized(
        `Is the date “${written}” written month first or day first?`,
        `La date «\u00a0${written}\u00a0» commence-t-elle par le mois ou par le jour?`,
      );
    }
    case 'purchaseSign':
      return localized(
        'Are purchases the positive or the negative amounts in this file?',
        'Les achats sont-ils les montants positifs ou négatifs de ce fichier?',
      );
    case 'accountType':
      return localized(
        'Is this file from a checking account, a savings account or a credit card?',
        'Ce fichier provient-il d’un compte chèques, d’un compte d’épargne ou d’une carte de crédit?',
      );
    case 'accountId':
      return localized('Which account is this file from?', 'De quel compte ce fichier provient-il?');
    case 'accountName':
      return localized(
        'This file does not say which account it is from. Pick an account, or give a new one a name.',
        'Ce fichier n’indique pas de quel compte il provient. Choisissez un compte ou nommez-en un nouveau.',
      );
  }
}

/** The upload cannot go on until the user answers. */
export class Unanswered extends Refusal {
  constructor(readonly question: Question) {
    const { code, text } = aboutFile(question.fileName, {
      code: CODES[question.field],
      text: wordsOf(question),
    });
    super(code, text);
  }
}
