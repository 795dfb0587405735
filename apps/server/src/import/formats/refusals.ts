import { Refusal, refusal } from '@savings-rate/domain/common/refusal';
import { maskAccountNumbers } from './accountNumbers';
import { cleanText, labelFrom } from './descriptions';

const LONGEST_QUOTE = 40;

function quoted(value: string): string {
  return maskAccountNumbers(cleanText(value.slice(0, 4 * LONGEST_QUOTE))).slice(0, LONGEST_QUOTE);
}

function atLine(code: string, line: number, english: string, french: string): Refusal {
  return refusal(code, `Line ${line}: ${english}`, `Ligne ${line}\u00a0: ${french}`);
}

export function badDate(line: number, value: string): Refusal {
  if (!value) return atLine('bad_date', line, 'the date is missing.', 'la date est absente.');
  return atLine(
    'bad_date',
    line,
    `“${quoted(value)}” is not a date with a day, a month and a year.`,
    `«\u00a0${quoted(value)}\u00a0» n’est pas une date avec un jour, un mois et une année.`,
  );
}

export function mixedDates(line: number, value: string): Refusal {
  return atLine(
    'mixed_dates',
    line,
    `the date “${quoted(value)}” has its day and month in another order than the file’s other dates. Download the file again and add it without saving it from a spreadsheet.`,
    `le jour et le mois de «\u00a0${quoted(value)}\u00a0» ne sont pas dans le même ordre que ceux des autres dates du fichier. Téléchargez de nouveau le fichier et ajoutez-le sans l’enregistrer dans un tableur.`,
  );
}

export function badAmount(line: number, value: string): Refusal {
  if (!value) return atLine('bad_amount', line, 'the amount is missing.', 'le montant est absent.');
  return atLine(
    'bad_amount',
    line,
    `“${quoted(value)}” is not an amount of money with dollars and cents, up to one billion.`,
    `«\u00a0${quoted(value)}\u00a0» n’est pas un montant en dollars et en cents, d’au plus un milliard.`,
  );
}

export function noDirection(line: number): Refusal {
  return atLine(
    'no_direction',
    line,
    'nothing says whether this amount is money in or money out.',
    'rien n’indique si ce montant est une entrée ou une sortie d’argent.',
  );
}

export function unclearFee(line: number): Refusal {
  return atLine(
    'unclear_fee',
    line,
    'nothing says whether this amount includes its fee. Download the file with balances or as OFX. If the amounts do include the fees, delete the fee column.',
    'rien n’indique si ce montant comprend ses frais. Téléchargez le fichier avec les soldes ou en OFX. Si les montants comprennent bien les frais, supprimez la colonne des frais.',
  );
}

export function badQuotes(line: number): Refusal {
  return atLine(
    'bad_quotes',
    line,
    'a quotation mark is never closed.',
    'un guillemet n’est jamais refermé.',
  );
}

export function badColumns(line: number): Refusal {
  return atLine(
    'bad_columns',
    line,
    'this row does not have the same columns as the others.',
    'cette ligne n’a pas les mêmes colonnes que les autres.',
  );
}

export function cutShort(line: number): Refusal {
  return atLine(
    'cut_short',
    line,
    'the file stops before the end of its transactions. Download it again.',
    'le fichier s’arrête avant la fin de ses opérations. Téléchargez-le de nouveau.',
  );
}

export function missingColumn(column: 'amount' | 'description'): Refusal {
  return refusal(
    'missing_column',
    `No column holds the transactions’ ${column}s.`,
    `Aucune colonne ne contient les ${column === 'amount' ? 'montants' : 'descriptions'} des opérations.`,
  );
}

export function noTransactions(): Refusal {
  return refusal(
    'no_transactions',
    'No transactions with a date and an amount were found. Download them from your bank as CSV, OFX, QFX or QBO.',
    'Aucune opération avec une date et un montant n’a été trouvée. Téléchargez-les de votre banque en CSV, OFX, QFX ou QBO.',
  );
}

export function notAStatement(): Refusal {
  return refusal(
    'not_a_statement',
    'This is not a CSV, OFX, QFX, QBO or XLSX file that can be read. Download the transactions from your bank as CSV or OFX. Save an older or locked spreadsheet as CSV, and take files out of a zip first.',
    'Ce n’est pas un fichier CSV, OFX, QFX, QBO ou XLSX lisible. Téléchargez vos opérations en CSV ou en OFX sur le site de votre banque. Enregistrez en CSV un classeur ancien ou protégé, et sortez d’abord les fichiers d’un zip.',
  );
}

export function isAPdf(): Refusal {
  return refusal(
    'not_a_statement',
    'A PDF statement cannot be read. On your bank’s website, open the account’s transactions, choose Download or Export, and pick CSV, OFX or Quicken (QFX).',
    'Un relevé PDF ne peut pas être lu. Sur le site de votre banque, ouvrez les opérations du compte, choisissez Télécharger ou Exporter, puis CSV, OFX ou Quicken (QFX).',
  );
}

export function tooLargeUnpacked(): Refusal {
  return refusal(
    'file_too_large',
    'This spreadsheet is too large once it is opened. Save the sheet that has the transactions as CSV.',
    'Ce classeur est trop volumineux une fois ouvert. Enregistrez en CSV la feuille qui contient les opérations.',
  );
}

export function tooLarge(): Refusal {
  return refusal(
    'file_too_large',
    'A file can be at most 25 MB. Download a shorter period.',
    'Un fichier ne peut pas dépasser 25\u00a0Mo. Téléchargez une période plus courte.',
  );
}

export function tooManyRows(): Refusal {
  return refusal(
    'too_many_rows',
    'A file can have at most 100,000 rows. Download a shorter period.',
    'Un fichier ne peut pas dépasser 100\u00a0000 lignes. Téléchargez une période plus courte.',
  );
}

export function tooMuchAtOnce(): Refusal {
  return refusal(
    'file_too_large',
    'An upload can be at most 25 MB and 100,000 rows. Add fewer files at a time, or download a shorter period.',
    'Un envoi ne peut pas dépasser 25\u00a0Mo ni 100\u00a0000 lignes. Ajoutez moins de fichiers à la fois ou téléchargez une période plus courte.',
  );
}

export function tooManyAccounts(limit: number): Refusal {
  return refusal(
    'too_many_accounts',
    `A file can hold at most ${limit} accounts.`,
    `Un fichier ne peut pas contenir plus de ${limit} comptes.`,
  );
}

/** Starts a refusal with the name of the file that it is about. */
export function aboutFile(fileName: string, { code, text }: Pick<Refusal, 'code' | 'text'>): Refusal {
  const name = labelFrom(fileName);
  return name
    ? refusal(code, `${name}: ${text.en}`, `${name}\u00a0: ${text['fr-CA']}`)
    : new Refusal(code, text);
}
