import { sumOf } from '@savings-rate/domain/common/money';
import {
  NEW_ACCOUNT,
  type Choice,
  type StatementFields,
  type StatementsReply,
} from '@savings-rate/domain/linking/statements';
import { button, card, el, lines, muted, title } from './elements';
import type { Picked } from './files';
import { showQuestion, type PreviewQuestion } from './questions';
import { finish, say, show, showProgress, whileBusy } from './screen';
import { post, Problem } from './server';
import { summaryCard } from './summary';
import { format, t } from './texts';

type Choices = Record<string, Choice>;

/** Takes chosen files through their questions and preview until they are stored. */
export class Upload {
  /** Only what the user said. The server's suggestions are made anew at each preview. */
  private said: Choices = {};
  private removeSamples = true;
  private redraw: (() => void) | undefined;

  constructor(
    private readonly picked: Picked,
    private readonly cancel: () => void,
  ) {}

  async start(): Promise<void> {
    const { files, refusals } = this.picked;
    if (files.length === 0) say(refusals.join(' '), 'bad');
    else await this.preview({});
  }

  private send(fields: StatementFields, labelOnceSent: string): Promise<StatementsReply> {
    const form = new FormData();
    for (const [name, value] of Object.entries({ ...fields, skipRefused: true }))
      form.append(name, String(value));
    for (const file of this.picked.files) form.append('file', file);
    return post('statements', form, (share) => {
      if (share < 1) showProgress(t('sending', format.percent(100 * share, 0)), share);
      else showProgress(labelOnceSent);
    });
  }

  private async preview(said: Choices): Promise<void> {
    const reply = await whileBusy(t('reading'), () =>
      this.send({ preview: 'true', choices: JSON.stringify(said) }, t('reading')).catch((error: unknown) => {
        if (error instanceof Problem && error.reply.question) return error.reply.question as PreviewQuestion;
        // The controls go back to the choices that still hold.
        this.redraw?.();
        throw error;
      }),
    );
    if (!reply) return;
    this.said = said;
    this.redraw = () =>
      'field' in reply
        ? showQuestion(reply, (choice) => this.choose(reply.key, choice), this.cancel)
        : this.showPreview(reply);
    this.redraw();
  }

  private choose(key: string, choice: Choice): void {
    const said = { ...this.said, [key]: { ...this.said[key], ...choice } };
    // A file that was to join this one's new account cannot once this one goes elsewhere.
    for (const [other, { accountId, ...rest }] of Object.entries(said)) {
      if (accountId === key && choice.accountId && choice.accountId !== NEW_ACCOUNT) said[other] = rest;
    }
    void this.preview(said);
  }

  private showPreview(reply: StatementsReply): void {
    const isOne = reply.statements.length === 1;
    const cards = reply.statements.map((summary, index) =>
      summaryCard(summary, index, isOne, {
        choose: (choice) => this.choose(summary.key, choice),
        rename: (accountName) => {
          if (!accountName) return;
          summary.account.name = accountName;
          this.said[summary.key] = { ...this.said[summary.key], accountId: NEW_ACCOUNT, accountName };
        },
      }),
    );
    const box = el('input', { type: 'checkbox', checked: this.removeSamples });
    box.onchange = () => (this.removeSamples = box.checked);
    const removal = el(
      'label',
      { className: 'tick' },
      box,
      lines(t('removeSamples'), t('removeSamplesDetail')),
    );

    const count = sumOf(reply.statements, (summary) => summary.newCount);
    const label = count > 1 ? t('addMany', format.number(count)) : t(count === 1 ? 'addOne' : 'addNone');
    const refusals = [...this.picked.refusals, ...reply.refused.map(({ message }) => message)];
    const refused =
      refusals.length > 0 && card(el('h2', { className: 'bad' }, t('leftOut')), ...refusals.map(muted));
    const content = [title(t('checkTitle')), refused, reply.hasSamples && card(removal), ...cards];
    const buttons = [
      button('quiet', t('cancel'), this.cancel),
      button('primary', label, () => void this.store(reply)),
    ];
    // With several accounts the buttons come last, so that no choice is passed unseen.
    if (isOne) show(content, buttons);
    else show([...content, el('div', { className: 'actions' }, ...buttons)]);
  }

  private async store({ statements, hasSamples }: StatementsReply): Promise<void> {
    const invalid = document.querySelector<HTMLElement>('[aria-invalid=true]');
    if (invalid) return invalid.focus();
    const choices = Object.fromEntries(
      statements.map(({ key, choice }) => [key, { ...choice, ...this.said[key] }]),
    );
    const fields = {
      choices: JSON.stringify(choices),
      removeSamples: `${hasSamples && this.removeSamples}`,
    } as const;
    if (await whileBusy(t('adding'), () => this.send(fields, t('adding')))) finish();
  }
}
