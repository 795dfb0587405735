import { fold } from '@savings-rate/domain/common/locale';

/** What a column holds. */
export type Role =
  | 'date'
  | 'postedDate'
  | 'amount'
  | 'out'
  | 'in'
  | 'fee'
  | 'balance'
  | 'description'
  /** An app's own name for the payee, beside the bank's text. */
  | 'alias'
  | 'memo'
  | 'note'
  | 'party'
  | 'funding'
  | 'otherEnd'
  | 'type'
  | 'status'
  | 'pendingFlag'
  | 'category'
  | 'merchantCode'
  | 'currency'
  | 'cheque'
  | 'card'
  | 'accountNumber'
  | 'accountType'
  | 'accountName'
  | 'unused';

/** The columns that have each role, the one to prefer first. */
export type Columns = Partial<Record<Role, number[]>>;

const OUT = String.raw`\b(?:debit(?:s|ed)?|dr|withdrawals?|withdrawls?|retraits?|out|outflows?|charges?|purchases?|achats?|spent|sorties?|depenses?|expenses?)\b`;
const IN = String.raw`\b(?:credit(?:s|ed)?|cr|deposits?|depots?|in$|inflows?|loads|received|entrees?|income|revenus?|additions)\b`;

/** A header has the role of the first line that fits it, in lower case without accents or punctuation. */
const WORDS: readonly [Role, RegExp][] = [
  [
    'fee',
    /^(?:(?:total|transaction|transfer|service|processing|amount) )?(?:fees?|frais)(?: amount| usd| cad)?$/,
  ],
  [
    'unused',
    /^(?:filter|time|heure|address|city|state |zip|country|receipt|item|tags?|labels?)\b|member|holder|titulaire|purchased by|name on card|appears on|foreign|etrangere|original (?:amount|currency)|exchange|taux|reward|points|cash ?back|\bfees?\b|\btip\b|\btax\b|limit|statement (?:date|period)|due date|time ?zone/,
  ],
  [
    'postedDate',
    /^(?:posted|posting|cleared on)$|(?=.*(?:date|\bon$))(?=.*(?:post|clear|settle|process|book|inscription|comptabilis|report|value|valeur|effective|complet))/,
  ],
  ['date', /\bdate|date$|^(?:day|jour|when|timestamp|created (?:on|at))$/],
  ['status', /^(?:state|balance impact)$/],
  ['note', /extended/],
  ['party', /^(?:from|to|sender|recipient)$/],
  ['funding', /^funding source$/],
  ['balance', /balance|\bbal\b|\bsolde|running total/],
  ['accountType', /account type|type (?:of account|de compte)|^product$/],
  ['accountName', /account (?:nick)?name|nom du compte/],
  ['cheque', /^(?:check|cheque|chk|serial)(?: or slip)?(?: no| num| number)?$|^(?:numero|no) d[eu] cheque/],
  [
    'card',
    /^(?:(?:credit |debit )?card|carte)(?: no| num| number| last 4| ending(?: in)?)?$|^(?:numero|no) de (?:la )?carte|^last (?:4|four)/,
  ],
  [
    'accountNumber',
    /^(?:account|acct|compte|folio)(?: no| num| number| id)?$|^(?:numero|no) d[eu] (?:compte|folio)/,
  ],
  ['merchantCode', /\b(?:mcc|sic|sicmcc)\b|merchant (?:category )?code/],
  ['category', /categor|classification/],
  ['status', /status|statut|^etat\b|^(?:is )?pending$/],
  ['currency', /^(?:(?:billing )?currency|devise|monnaie|ccy)(?: code)?$/],
  ['unused', /\b(?:id|ref|reference|number|no|numero)\b|merchant (?:city|state|country|postal|zip)/],
  ['type', /\btype\b|indicator|^(?:sens|direction|action|code|transaction code)$/],
  // "Debit/Credit" heads a signed amount or a column of those two words. The cells tell which.
  ['amount', new RegExp(`^(?=.*${OUT})(?=.*${IN})|^d c$|^c d$`)],
  ['out', new RegExp(OUT)],
  ['in', new RegExp(IN)],
  ['amount', /amount|montant|^(?:amt|cad|usd|value|valeur|total|net|gross|sum|somme)\b/],
  [
    'description',
    /desc|original statement|payee|merchant|marchand|commercant|narrat|particulars|libelle|beneficiaire|vendor|\bname$|^nom$|^(?:transaction )?details?$|^(?:transactions?|operation|activity)$/,
  ],
  ['memo', /memo|message|detail|info/],
  // Often a person's own remarks, so they count only where the bank says nothing.
  ['note', /\bnotes?\b|comment|remar[kq]/],
];

/** The first of these columns that the row fills. */
export function cellAt(cells: readonly string[], columns: readonly number[] | undefined): string {
  if (columns) for (const at of columns) if (cells[at]) return cells[at];
  return '';
}

export function headerWords(cell: string): string {
  return fold(cell.slice(0, 100))
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
}

export function rolesOf(header: readonly string[]): (Role | undefined)[] {
  const words = header.map((cell) => headerWords(cell.replace(/([a-z])([A-Z])/g, '$1 $2')));
  const roles = words.map((name) => WORDS.find(([, pattern]) => pattern.test(name))?.[0]);
  // Payments stand opposite a card's charges, and opposite a bank account's deposits.
  const payments = words.findIndex((name) => /^(?:payments?|paiements?)(?: amount)?$/.test(name));
  if (payments >= 0)
    roles[payments] =
      roles.includes('out') || (roles.includes('amount') && !roles.includes('in')) ? 'in' : 'out';
  return roles;
}

/** The currency in a header such as `CAD$` or `Amount (USD)`. */
export function currencyInHeader(cell: string): string | undefined {
  return /\b(?:CAD|USD|EUR|GBP|AUD|MXN)\b/.exec(cell.toUpperCase())?.[0];
}
