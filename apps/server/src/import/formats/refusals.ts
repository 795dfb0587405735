import { Refusal, refusal } from '@savings-rate/domain/common/refusal';
import { labelFrom } from './descriptions';
import { MAX_FILE_ACCOUNTS } from './statement';

const LONGEST_QUOTE = 40;

type LineRefusal = (line: number, cell?: string) => Refusal;

function ofFile(code: string, english: string, french: string): () => Refusal {
  return () => refusal(code, english, french);
}

/** `{}` in a text stands for the cell that could not be read. */
function ofLine(code: string, english: string, french: string): LineRefusal {
  return (line, cell) => {
    const filled = (text: string): string =>
      text.replace('{}', () => labelFrom(cell)?.slice(0, LONGEST_QUOTE) ?? '');
    return refusal(code, `Line ${line}: ${filled(english)}`, `Ligne ${line}\u00a0: ${filled(french)}`);
  };
}

const noDate = ofLine('bad_date', 'the date is missing.', 'la date est absente.');
const notADate = ofLine(
  'bad_date',
  '“{}” is not a date with a day, a month and a year.',
  '«\u00a0{}\u00a0» n’est pas une date avec un jour, un mois et une année.',
);
export const badDate: LineRefusal = (line, cell) => (cell ? notADate : noDate)(line, cell);

const noAmount = ofLine('bad_amount', 'the amount is missing.', 'le montant est absent.');
const notAnAmount = ofLine(
  'bad_amount',
  '“{}” is not an amount of money with dollars and cents, up to one billion.',
  '«\u00a0{}\u00a0» n’est pas un montant en dollars et en cents, d’au plus un milliard.',
);
export const badAmount: LineRefusal = (line, cell) => (cell ? notAnAmount : noAmount)(line, cell);

export const mixedDates = ofLine(
  'mixed_dates',
  'the date “{}” has its day and month in another order than the file’s other dates. Download the file again and add it without saving it from a spreadsheet.',
  'le jour et le mois de «\u00a0{}\u00a0» ne sont pas dans le même ordre que ceux des autres dates du fichier. Téléchargez de nouveau le fichier et ajoutez-le sans l’enregistrer dans un tableur.',
);

export const noDirection = ofLine(
  'no_direction',
  'nothing says whether this amount is money in or money out.',
  'rien n’indique si ce montant est une entrée ou une sortie d’argent.',
);

export const unclearFee = ofLine(
  'unclear_fee',
  'nothing says whether this amount includes its fee. Download the file with balances or as OFX. If the amounts do include the fees, delete the fee column.',
  'rien n’indique si ce montant comprend ses frais. Téléchargez le fichier avec les soldes ou en OFX. Si les montants comprennent bien les frais, supprimez la colonne des frais.',
);

export const badQuotes = ofLine(
  'bad_quotes',
  'a quotation mark is never closed.',
  'un guillemet n’est jamais refermé.',
);

export const badColumns = ofLine(
  'bad_columns',
  'this row does not have the same columns as the others.',
  'cette ligne n’a pas les mêmes colonnes que les autres.',
);

export const cutShort = ofLine(
  'cut_short',
  'the file stops before the end of its transactions. Download it again.',
  'le fichier s’arrête avant la fin de ses opérations. Téléchargez-le de nouveau.',
);

export function missingColumn(column: 'amount' | 'description'): Refusal {
  return refusal(
    'missing_column',
    `No column holds the transactions’ ${column}s.`,
    `Aucune colonne ne contient les ${column === 'amount' ? 'montants' : 'descriptions'} des opérations.`,
  );
}

export const noTransactions = ofFile(
  'no_transactions',
  'No transactions with a date and an amount were found. Download them from your bank as CSV, OFX, QFX or QBO.',
  'Aucune opération avec une date et un montant n’a été trouvée. Téléchargez-les de votre banque en CSV, OFX, QFX ou QBO.',
);

export const allPaidElsewhere = ofFile(
  'no_transactions',
  'A card or a bank account paid for everything in this file. Add that account’s statement instead: it lists the same payments.',
  'Tout ce fichier a été payé par une carte ou un compte bancaire. Ajoutez plutôt le relevé de ce compte\u00a0: les mêmes paiements y figurent.',
);

export const notAStatement = ofFile(
  'not_a_statement',
  'This is not a CSV, OFX, QFX, QBO or XLSX file that can be read. Download the transactions from your bank as CSV or OFX. Save an older or locked spreadsheet as CSV, and take files out of a zip first.',
  'Ce n’est pas un fichier CSV, OFX, QFX, QBO ou XLSX lisible. Téléchargez vos opérations en CSV ou en OFX sur le site de votre banque. Enregistrez en CSV un classeur ancien ou protégé, et sortez d’abord les fichiers d’un zip.',
);

export const isAPdf = ofFile(
  'not_a_statement',
  'A PDF statement cannot be read. On your bank’s website, open the account’s transactions, choose Download or Export, and pick CSV, OFX or Quicken (QFX).',
  'Un relevé PDF ne peut pas être lu. Sur le site de votre banque, ouvrez les opérations du compte, choisissez Télécharger ou Exporter, puis CSV, OFX ou Quicken (QFX).',
);

export const tooLargeUnpacked = ofFile(
  'file_too_large',
  'This spreadsheet is too large once it is opened. Save the sheet that has the transactions as CSV.',
  'Ce classeur est trop volumineux une fois ouvert. Enregistrez en CSV la feuille qui contient les opérations.',
);

export const tooLarge = ofFile(
  'file_too_large',
  'A file can be at most 25 MB. Download a shorter period.',
  'Un fichier ne peut pas dépasser 25\u00a0Mo. Téléchargez une période plus courte.',
);

export const tooManyRows = ofFile(
  'too_many_rows',
  'A file can have at most 100,000 rows. Download a shorter period.',
  'Un fichier ne peut pas dépasser 100\u00a0000 lignes. Téléchargez une période plus courte.',
);

export const tooMuchAtOnce = ofFile(
  'file_too_large',
  'An upload can be at most 25 MB and 100,000 rows. Add fewer files at a time, or download a shorter period.',
  'Un envoi ne peut pas dépasser 25\u00a0Mo ni 100\u00a0000 lignes. Ajoutez moins de fichiers à la fois ou téléchargez une période plus courte.',
);

export const tooManyAccounts = ofFile(
  'too_many_accounts',
  `A file can hold at most ${MAX_FILE_ACCOUNTS} accounts.`,
  `Un fichier ne peut pas contenir plus de ${MAX_FILE_ACCOUNTS} comptes.`,
);

/** Starts a refusal with the name of the file that it is about. */
export function aboutFile(fileName: string, { code, text }: Pick<Refusal, 'code' | 'text'>): Refusal {
  const name = labelFrom(fileName);
  return name
    ? refusal(code, `${name}: ${text.en}`, `${name}\u00a0: ${text['fr-CA']}`)
    : new Refusal(code, text);
}
