import { accountLabel } from '@savings-rate/domain/records/accountLabel';
import {
  NEW_ACCOUNT,
  type AccountSummary,
  type Choice,
  type CurrencyTotals,
  type SampleRow,
  type StatementSummary,
} from '@savings-rate/domain/linking/statements';
import { ACCOUNT_TYPES } from '@savings-rate/domain/records/banking';
import { button, caption, card, el, field, figure, lines, select, type Child } from './elements';
import { format, t } from './texts';

const ROWS_SHOWN = 3;

export interface SummaryEvents {
  /** A choice that can change what the file is understood to hold. */
  choose(choice: Choice): void;
  rename(name: string): void;
}

function rowItem({ description, date, amountCents, currency, pending }: SampleRow): HTMLElement {
  const when = [format.day(date, 'dayYear'), pending && t('pending')].filter(Boolean).join(' · ');
  const amount = format.money(-amountCents, { currency, signed: true });
  return figure(lines(description, when), amount, amountCents < 0 ? 'good' : '');
}

export function rowList(rows: readonly SampleRow[]): HTMLElement {
  return el('ul', { className: 'examples' }, ...rows.map(rowItem));
}

function folded(label: string, ...children: Child[]): HTMLElement {
  return el('details', {}, el('summary', {}, label), ...children);
}

function totalsItems({ currency, moneyInCents, moneyOutCents }: CurrencyTotals): HTMLElement[] {
  return [
    figure(t('moneyIn'), format.money(moneyInCents, { currency })),
    figure(t('moneyOut'), format.money(moneyOutCents, { currency })),
  ];
}

function skippedRows({ duplicateCount, skippedRows: rows }: StatementSummary): Child {
  const more = duplicateCount - rows.length;
  const label = t('alreadyHere', format.number(duplicateCount));
  return (
    duplicateCount > 0 && folded(label, rowList(rows), more > 0 && caption(t('andMore', format.number(more))))
  );
}

function newAccountFields({ account, stated }: StatementSummary, id: string, events: SummaryEvents): Child[] {
  const name = el('input', { id: `${id}-name`, value: account.name, maxLength: 100, autocomplete: 'off' });
  const error = el('small', { id: `${id}-error`, className: 'bad', ariaLive: 'polite' });
  name.setAttribute('aria-describedby', error.id);
  name.oninput = () => {
    const isBlank = !name.value.trim();
    name.ariaInvalid = String(isBlank);
    error.textContent = isBlank ? t('nameMissing') : '';
    events.rename(name.value.trim());
  };
  const nameField = field(t('name'), name);
  nameField.append(error);

  const types = ACCOUNT_TYPES.map((type) => [type, t(type)] as const);
  const currencies = [...new Set(['USD', 'CAD', account.currency])].map((code) => [code, code] as const);
  const type = select(`${id}-type`, types, account.type, (accountType) =>
    events.choose({ accountId: NEW_ACCOUNT, accountType }),
  );
  const currency = select(`${id}-currency`, currencies, account.currency, (code) =>
    events.choose({ accountId: NEW_ACCOUNT, currency: code }),
  );
  const open = [
    !stated.includes('accountType') && field(t('type'), type),
    !stated.includes('currency') && field(t('currency'), currency),
  ];
  return [nameField, el('div', { className: 'pair' }, ...open)];
}

function destinationFields(summary: StatementSummary, id: string, events: SummaryEvents): Child[] {
  const { account, candidates, fileMask, suggestion } = summary;
  if (!suggestion) return [];
  // A file with an unknown number can be the replacement of a card that is already here.
  const labelOf = (other: AccountSummary): string =>
    fileMask && other.mask && other.mask !== fileMask
      ? t('continues', accountLabel(other))
      : accountLabel(other);
  const options = [
    [NEW_ACCOUNT, t('newAccount')] as const,
    ...candidates.map((other) => [other.id, labelOf(other)] as const),
  ];
  const destination = select(`${id}-account`, options, account.id, (accountId) =>
    events.choose({ accountId }),
  );
  return [
    candidates.length > 0 && field(t('destination'), destination),
    ...(account.id === NEW_ACCOUNT ? newAccountFields(summary, id, events) : []),
  ];
}

/** What was understood of one account of one file, and where it will go. */
export function summaryCard(
  summary: StatementSummary,
  index: number,
  isOnly: boolean,
  events: SummaryEvents,
): HTMLElement {
  const { account, fileName, dates, purchaseSign } = summary;
  const id = `statement-${index}`;
  const period = t('dates', format.day(dates.from, 'dayYear'), format.day(dates.to, 'dayYear'));
  const heading = el('h2', {}, accountLabel(account));
  const rename = (name: string): void => {
    if (name) heading.textContent = accountLabel({ ...account, name });
    events.rename(name);
  };
  const flip = button('quiet', t('flip'), () =>
    events.choose({ signOverride: purchaseSign === 'positive' ? 'negative' : 'positive' }),
  );
  const totals = [{ ...summary, currency: account.currency }, ...summary.otherCurrencies];
  const rows = rowList(summary.rows.slice(0, ROWS_SHOWN));
  return card(
    el('div', {}, heading, caption(fileName), caption(period)),
    el('ul', {}, figure(t('transactions'), format.number(summary.rowCount)), ...totals.flatMap(totalsItems)),
    el(
      'div',
      { className: 'extras' },
      isOnly ? rows : folded(t('newestRows'), rows),
      skippedRows(summary),
      Object.assign(flip, { id: `${id}-flip` }),
    ),
    ...destinationFields(summary, id, { ...events, rename }),
  );
}
