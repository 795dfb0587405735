import type { AccountType } from '@savings-rate/domain/records/banking';
import type { PurchaseSign } from '../statement';
import { headerWords, type Columns } from './headers';

/** What is known of a bank's files beyond what their columns say. An unlisted bank is read without it. */
export interface Layout {
  /** Column names that must all be there, in any order. */
  header?: string;
  /** For names that other banks use too: the only other columns that there may be. */
  only?: string;
  /** Fits the first transaction, with `|` between the cells. Alone, it is for a file with no header. */
  row?: RegExp;
  /** For a file with no header: the roles of its columns. Of several `in` or `out`, the first filled counts. */
  columns?: Columns;
  bank?: string;
  /** A budgeting app, whose export holds any bank's accounts. */
  app?: string;
  type?: AccountType;
  currency?: string;
  /** The bank writes 11/02/2026 for November 2. */
  monthFirst?: true;
  /** `byType` trusts the type column over the signs. */
  purchases?: PurchaseSign | 'byType';
  /** Whether an amount has its row's fee in it. A running balance shows this too. */
  fees?: 'included' | 'apart';
  /** The account number column holds the card that a row was paid with. */
  holders?: true;
  /** The account column holds the other end of a row: the wallet's balance, its own card, or a linked one. */
  wallet?: true;
  /** Each repeat of the header starts another account. */
  headerPerAccount?: true;
}

const US = { currency: 'USD', monthFirst: true, purchases: 'negative' } as const;
const CANADA = { currency: 'CAD', purchases: 'negative' } as const;
const CARD = { type: 'credit' } as const;
const CHECKING = { type: 'checking' } as const;
const DESJARDINS_MONEY = { out: [7, 11], in: [8, 12, 10, 9] };

// prettier-ignore
const LAYOUTS: readonly Layout[] = [
  { bank: 'Chase', ...US, ...CHECKING, header: 'Details,Posting Date,Description,Amount,Type,Balance' },
  { bank: 'Chase', ...US, ...CHECKING, header: 'Type,Post Date,Description,Amount,Check or Slip #' },
  { bank: 'Apple', ...US, ...CARD, purchases: 'positive', header: 'Transaction Date,Clearing Date,Description,Merchant,Amount (USD)' },
  { bank: 'Chase', ...US, ...CARD, header: 'Transaction Date,Post Date,Description,Category,Type,Amount' },
  { bank: 'Bank of America', ...US, ...CHECKING, header: 'Date,Description,Amount,Running Bal.' },
  { bank: 'Bank of America', ...US, ...CARD, header: 'Posted Date,Reference Number,Payee,Address,Amount' },
  { bank: 'Wells Fargo', ...US, header: 'Date,Description,Amount,Check #,Status', only: '' },
  { bank: 'Wells Fargo', ...US, row: /^[^|]+\|[^|]+\|\*\|/, columns: { date: [0], amount: [1], cheque: [3], description: [4] } },
  { bank: 'Citi', ...US, ...CARD, header: 'Status,Date,Description,Debit,Credit', only: 'Member Name' },
  { bank: 'Capital One', ...CARD, header: 'Transaction Date,Posted Date,Card No.,Description,Debit,Credit' },
  { bank: 'Capital One', ...US, ...CHECKING, purchases: undefined, header: 'Account Number,Transaction Description,Transaction Date,Transaction Type,Transaction Amount' },
  { bank: 'American Express', ...CANADA, ...CARD, purchases: 'positive', holders: true, header: 'Date,Date Processed,Description,Amount' },
  { bank: 'American Express', ...US, ...CARD, purchases: 'positive', holders: true, header: 'Date,Description,Card Member,Account #,Amount' },
  { bank: 'American Express', ...US, ...CARD, purchases: 'positive', header: 'Date,Description,Amount,Appears On Your Statement As' },
  { bank: 'Discover', ...US, ...CARD, purchases: 'positive', header: 'Trans. Date,Post Date,Description,Amount,Category' },
  { bank: 'Ally', ...US, monthFirst: undefined, header: 'Date,Time,Amount,Type,Description', only: '' },
  { bank: 'Schwab', ...US, ...CHECKING, header: 'Date,Type,CheckNumber,Description,Withdrawal,Deposit,RunningBalance' },
  { bank: 'Citizens', ...US, header: 'Transaction Type,Date,Account Type,Amount,Reference No.,Credits,Debits' },
  { bank: 'Huntington', ...US, header: 'Date,Reference Number,Payee Name,Memo,Amount,Category Name' },
  // Two online banking systems that many US credit unions use.
  { ...US, header: 'Transaction ID,Posting Date,Effective Date,Transaction Type,Amount,Check Number' },
  { ...US, header: 'Transaction Number,Date,Description,Memo,Amount Debit,Amount Credit,Check Number' },
  { bank: 'Fidelity', ...US, fees: 'included', header: 'Run Date,Action,Symbol' },
  { bank: 'Navy Federal', ...US, purchases: 'byType', header: 'Posting Date,Amount,Credit Debit Indicator,Type Group' },
  { bank: 'SoFi', ...US, monthFirst: undefined, header: 'Date,Description,Type,Amount,Current balance,Status', only: '' },
  { bank: 'Truist', ...US, purchases: undefined, header: 'Posted Date,Transaction Date,Transaction Type,Check/Serial #' },
  { bank: 'Venmo', ...US, ...CHECKING, header: 'Datetime,From,To,Funding Source' },
  { bank: 'Cash App', ...US, ...CHECKING, wallet: true, header: 'Transaction Type,Net Amount,Asset Type,Asset Price' },
  { bank: 'PayPal', ...CHECKING, purchases: 'negative', header: 'Date,Time,TimeZone,Name,Type,Status' },
  { bank: 'PayPal', ...CHECKING, purchases: 'negative', header: 'Date,Time,Time Zone,Name,Type,Status' },
  { bank: 'Revolut', purchases: 'negative', fees: 'apart', header: 'Product,Started Date,Completed Date,Amount,Fee' },
  { bank: 'Wise', purchases: 'negative', fees: 'included', header: 'TransferWise ID,Date,Amount' },
  { bank: 'TD Bank', ...US, header: 'Date,Bank RTN,Account Number,Debit,Credit' },
  { bank: 'Triangle', ...CANADA, ...CARD, purchases: 'positive', header: 'Ref,Transaction Date,Posted Date,Type,Description,Amount', only: 'Category' },
  { bank: 'MBNA', ...CANADA, ...CARD, monthFirst: true, header: 'Posted Date,Payee,Address,Amount', only: '' },
  { bank: 'PC Financial', ...CANADA, monthFirst: true, header: 'Description,Type,Card Holder Name,Date,Time,Amount' },
  { bank: 'Rogers Bank', ...CANADA, ...CARD, purchases: 'positive', header: 'Activity Type,Merchant Category Description,Merchant Name,Name on Card' },
  { bank: 'US Bank', ...US, header: 'Date,Transaction,Name,Memo,Amount', row: /^\d{4}-\d\d-\d\d\|.*\.\d\d$|usbank|; ?\d{5};|\.\d{4}$/i },
  { bank: 'Tangerine', ...CANADA, monthFirst: true, header: 'Date,Transaction,Name,Memo,Amount', row: /^[^|]+\|(?:other|pos|atm)\||\|(?:interac|eft|internet|interest paid)\b/i },
  // One of those two.
  { monthFirst: true, purchases: 'negative', header: 'Date,Transaction,Name,Memo,Amount' },
  { bank: 'Tangerine', ...CANADA, ...CARD, monthFirst: true, header: 'Transaction date,Transaction,Name,Memo,Amount' },
  { bank: 'RBC', ...CANADA, monthFirst: true, header: 'Account Type,Account Number,Transaction Date,Description 1,Description 2' },
  { bank: 'RBC', ...CANADA, monthFirst: true, header: 'Type de compte,Numéro du compte,Description 1,Description 2' },
  { bank: 'Scotiabank', ...CANADA, ...CARD, purchases: 'byType', header: 'Date,Sub-description,Status,Type of Transaction,Amount' },
  { bank: 'Scotiabank', ...CANADA, ...CHECKING, header: 'Date,Sub-description,Type of Transaction,Amount,Balance' },
  { bank: 'Scotiabank', ...CANADA, ...CHECKING, monthFirst: true, row: /^[^|]+\|[^|]+\|-\|[^|]*[a-z]/i, columns: { date: [0], amount: [1], description: [3, 4] } },
  { bank: 'BMO', ...CANADA, ...CHECKING, headerPerAccount: true, header: 'First Bank Card,Transaction Type,Date Posted,Transaction Amount' },
  { bank: 'BMO', ...CANADA, ...CARD, purchases: 'positive', header: 'Item #,Card #,Transaction Date,Posting Date,Transaction Amount' },
  { bank: 'Desjardins', ...CANADA, row: /^[^|]*\|\d+\|[a-z]{2,3} ?\d*\|[^|]+\|\d+\|(?:[^|]*\|){8}[^|]*\|*$/i, columns: { accountNumber: [1], accountType: [2], date: [3], description: [5], cheque: [6], ...DESJARDINS_MONEY, balance: [13] } },
  { bank: 'Desjardins', ...CANADA, ...CARD, row: /^(?:visa|master)[^|]*\|[^|]*\|[^|]*\|[^|]+\|\d+\|(?:[^|]*\|){7}/i, columns: { card: [0], date: [3], description: [5], ...DESJARDINS_MONEY } },
  { bank: 'National Bank', ...CANADA, ...CARD, header: 'Date,Numero de Carte,Description,Categorie,Debit,Credit' },
  { bank: 'National Bank', ...CANADA, ...CHECKING, header: 'Date,Description,Categorie,Debit,Credit,Solde' },
  { bank: 'Simplii', ...CANADA, ...CARD, monthFirst: true, header: 'Date,Transaction Details,Funds Out,Funds In,Credit Card' },
  { bank: 'Simplii', ...CANADA, monthFirst: true, header: 'Date,Transaction Details,Funds Out,Funds In' },
  { bank: 'EQ Bank', ...CANADA, type: 'savings', header: 'Transfer date,Description,Balance' },
  { bank: 'Wealthsimple', ...CANADA, ...CHECKING, header: 'date,transaction,description,amount,balance', only: 'currency' },
  { bank: 'Wealthsimple', ...CANADA, ...CARD, purchases: 'positive', header: 'transaction_date,post_date,type,details,amount,currency' },
  { bank: 'Wealthsimple', ...CANADA, ...CARD, header: 'transaction_date,transaction_type,status,merchant,amount,currency', only: 'category' },
  { bank: 'Tangerine', ...CANADA, ...CARD, monthFirst: true, header: 'Date de l’opération,Transaction,Nom,Description,Montant', only: '' },
  { bank: 'Tangerine', ...CANADA, monthFirst: true, header: 'Date,Transaction,Nom,Description,Montant', only: '' },
  // Date, description, out, in, and then a card's number or a balance.
  { bank: 'CIBC', currency: 'CAD', ...CARD, row: /^[^|]+\|[^|]+\|(?:[\d.]+\||\|[\d.]+)\|\d{4}\*{8}\d{4}\|*$/ },
  { bank: 'CIBC', currency: 'CAD', row: /^\d{4}-\d\d-\d\d\|[^|]*[a-z][^|]*\|(?:[\d.]+\||\|[\d.]+)$/i },
  { bank: 'TD', currency: 'CAD', monthFirst: true, row: /^[^|]+\|[^|]*[a-z][^|]*\|(?:[\d.]+\||\|[\d.]+)\|-?[\d.]+$/i },
  { app: 'Mint', monthFirst: true, header: 'Date,Original Description,Amount,Transaction Type,Account Name' },
  { app: 'Monarch', purchases: 'negative', header: 'Date,Merchant,Account,Original Statement,Amount' },
  { app: 'Empower', purchases: 'negative', header: 'Date,Account,Description,Category,Tags,Amount', only: '' },
  { app: 'YNAB', header: 'Account,Flag,Date,Payee,Outflow,Inflow' },
  // Outside Canada, few of our users' banks write in French.
  { currency: 'CAD', header: 'Montant' },
  { currency: 'CAD', header: 'Solde' },
];

function fitsHeader({ header, only }: Layout, names: readonly string[]): boolean {
  const wanted = header?.split(',').map(headerWords);
  if (!wanted?.every((name) => names.includes(name))) return false;
  const allowed = [...wanted, ...(only ?? '').split(',').map(headerWords), '', 'notes'];
  return only === undefined || names.every((name) => allowed.includes(name));
}

export function layoutFor(header: readonly string[] | undefined, firstRow: readonly string[]): Layout {
  const names = header?.map(headerWords);
  const row = firstRow.map((cell) => cell.slice(0, 100)).join('|');
  const fits = (layout: Layout): boolean =>
    (names ? fitsHeader(layout, names) : !layout.header) && (layout.row?.test(row) ?? true);
  return LAYOUTS.find(fits) ?? {};
}
