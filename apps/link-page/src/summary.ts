import { accountLabel } from '@savings-rate/domain/records/accountLabel';
import {
  NEW_ACCOUNT,
  type AccountSummary,
  type Choice,
  type SampleRow,
  type StatementSummary,
} from '@savings-rate/domain/linking/statements';
import { ACCOUNT_TYPES } from '@savings-rate/domain/records/banking';
import { button, caption, card, el, field, figure, lines, select, type Child } from './elements';
import { format, t } from './texts';

const ROWS_SHOWN = 3;

interface SummaryEvents {
  /** A choice that can change what the file is understood to hold. */
  choose(choice: Choice): void;
  rename(name: string): void;
}

/** Without `signed` for a question, which comes before it is known which way the amounts go. */
export function rowList(rows: readonly SampleRow[], { signed } = { signed: true }): HTMLElement {
  const items = rows.map(({ description, date, amountCents, currency, pending }) => {
    const when = [format.day(date, 'dayYear'), pending && t('pending')].filter(Boolean).join(' · ');
    const amount = format.money(signed ? -amountCents : Math.abs(amountCents), { currency, signed });
    return figure(lines(description, when), amount, signed && amountCents < 0 ? 'good' : '');
  });
  return el('ul', { className: 'examples' }, ...items);
}

function folded(label: string, ...children: Child[]): HTMLElement {
  return el('details', {}, el('summary', {}, label), ...children);
}

/** A sum for each currency: `$10.50 + €100.00`. */
function totalOf(summary: StatementSummary, side: 'moneyInCents' | 'moneyOutCents'): string {
  const others = summary.otherCurrencies.filter((totals) => totals[side] !== 0);
  return [{ ...summary, currency: summary.account.currency }, ...others]
    .map((totals) => format.money(totals[side], { currency: totals.currency }))
    .join(' + ');
}

function skippedRows({ duplicateCount, skippedRows: rows }: StatementSummary): Child {
  const more =
    duplicateCount > rows.length && caption(t('andMore', format.number(duplicateCount - rows.length)));
  return duplicateCount > 0 && folded(t('alreadyHere', format.number(duplicateCount)), rowList(rows), more);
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
  flip.id = `${id}-flip`;
  const totals = [
    figure(t('transactions'), format.number(summary.rowCount)),
    figure(t('moneyIn'), totalOf(summary, 'moneyInCents')),
    figure(t('moneyOut'), totalOf(summary, 'moneyOutCents')),
  ];
  const rows = rowList(summary.rows.slice(0, ROWS_SHOWN));
  const extras = [isOnly ? rows : folded(t('newestRows'), rows), skippedRows(summary), flip];
  return card(
    el('div', {}, heading, caption(fileName), caption(period)),
    el('ul', {}, ...totals),
    el('div', { className: 'extras' }, ...extras),
    ...destinationFields(summary, id, { ...events, rename }),
  );
}
