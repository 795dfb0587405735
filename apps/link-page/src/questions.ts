import { NEW_ACCOUNT, type Choice, type Question } from '@savings-rate/domain/linking/statements';
import { accountLabel } from '@savings-rate/domain/records/accountLabel';
import { ACCOUNT_TYPES } from '@savings-rate/domain/records/banking';
import { button, card, el, figure, lines, muted, rowButton, title, type Child } from './elements';
import { show } from './screen';
import { rowList } from './summary';
import { format, t } from './texts';

/** What a preview can ask. It never asks for a name, since it suggests one. */
export type PreviewQuestion = Exclude<Question, { field: 'accountName' }>;

function partsOf(question: PreviewQuestion, answer: (choice: Choice) => void): Child[] {
  const why = muted(t('askedOnce', question.fileName));
  const label = 'label' in question && el('h2', {}, question.label);
  const named = (choice: Choice, name: string): Child =>
    rowButton('', () => answer(choice), el('span', { className: 'lines' }, name));
  if (question.field === 'accountType') {
    const types = ACCOUNT_TYPES.map((accountType) => named({ accountType }, t(accountType)));
    return [title(t('typeQuestion')), why, label, rowList(question.rows, { signed: false }), ...types];
  }
  if (question.field === 'accountId') {
    return [
      title(t('accountQuestion')),
      muted(t('doesNotSay', question.fileName)),
      label,
      rowList(question.rows, { signed: false }),
      ...question.candidates.map((account) => named({ accountId: account.id }, accountLabel(account))),
      named({ accountId: NEW_ACCOUNT }, t('newAccount')),
    ];
  }
  if (question.field === 'dateOrder') {
    const { examples } = question;
    const [first] = examples;
    const option = (dateOrder: 'mdy' | 'dmy', detail: string): Child =>
      first &&
      rowButton('', () => answer({ dateOrder }), lines(format.day(first[dateOrder], 'dayYear'), detail));
    return [
      title(t('dateQuestion', first?.written ?? '')),
      why,
      el('ul', {}, ...examples.map(({ description, written }) => figure(description, written))),
      option('mdy', t('monthFirst')),
      option('dmy', t('dayFirst')),
    ];
  }
  const amounts = question.examples.map(({ description, writtenCents }) =>
    figure(description, format.number(writtenCents / 100, 2)),
  );
  const options = (['positive', 'negative'] as const).map((purchaseSign) =>
    rowButton('', () => answer({ purchaseSign }), lines(t(purchaseSign), t(`${purchaseSign}Detail`))),
  );
  return [title(t('signQuestion')), why, el('ul', {}, ...amounts), ...options];
}

export function showQuestion(
  question: PreviewQuestion,
  answer: (choice: Choice) => void,
  cancel: () => void,
): void {
  show([card(...partsOf(question, answer)), button('quiet', t('cancel'), cancel)]);
}
