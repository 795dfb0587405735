import { sumOf } from '@savings-rate/domain/common/money';
import type { Choice, StatementFields, StatementsReply } from '@savings-rate/domain/linking/statements';
import type { OpenPage } from '@savings-rate/domain/linking/page';
import { button, card, el, lines, title } from './elements';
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
    private readonly files: readonly File[],
    private readonly cancel: () => void,
  ) {}

  async start({ fileBytes, uploadBytes }: OpenPage['limits']): Promise<void> {
    const megabytes = (bytes: number): string => format.number(bytes / 2 ** 20);
    const large = this.files.find(({ size }) => size > fileBytes);
    if (large) say(t('tooLarge', large.name, megabytes(fileBytes)), 'bad');
    else if (sumOf(this.files, ({ size }) => size) > uploadBytes)
      say(t('tooMuch', megabytes(uploadBytes)), 'bad');
    else await this.preview({});
  }

  private send(fields: StatementFields, labelOnceSent: string): Promise<StatementsReply> {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
    for (const file of this.files) form.append('file', file);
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
      if (accountId === key && choice.accountId && choice.accountId !== 'new') said[other] = rest;
    }
    void this.preview(said);
  }

  private showPreview(reply: StatementsReply): void {
    const cards = reply.statements.map((summary, index) =>
      summaryCard(summary, index, {
        choose: (choice) => this.choose(summary.key, choice),
        rename: (accountName) => {
          if (!accountName) return;
          summary.account.name = accountName;
          this.said[summary.key] = { ...this.said[summary.key], accountId: 'new', accountName };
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
    show(
      [title(t('checkTitle')), reply.hasSamples && card(removal), ...cards],
      [button('quiet', t('cancel'), this.cancel), button('primary', label, () => void this.store(reply))],
    );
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
