import { SAMPLE_PROVIDER } from '@savings-rate/domain/records/providers';
import {
  SIMULATIONS,
  type LinkReply,
  type OpenPage,
  type SampleOffer,
  type Simulation,
} from '@savings-rate/domain/linking/page';
import { button, card, el, lines, muted, rowButton, tile, title, type Child } from './elements';
import { finish, leave, noteChange, say, show, whileBusy } from './screen';
import { post } from './server';
import { t } from './texts';

async function connect({ id, link }: SampleOffer): Promise<void> {
  const completion = { provider: SAMPLE_PROVIDER, handoff: id, linkId: link?.id };
  if (await whileBusy(t('linking'), () => post<LinkReply>('complete', completion))) finish();
}

async function simulate(sample: SampleOffer, simulation: Simulation): Promise<void> {
  const body = { linkId: sample.link?.id, simulation };
  const reply = await whileBusy(t('askingBank'), () => post<LinkReply>('simulate', body));
  if (!reply) return;
  noteChange();
  if (reply.link.status === 'active') say(t(`${simulation}Done`));
  else showLinkedSample({ ...sample, link: reply.link });
}

/** Reconnects a sample bank that needs it, and otherwise offers the simulations. */
export function showLinkedSample(sample: SampleOffer): void {
  const heading = el('header', {}, tile('flask'), title(sample.name));
  if (sample.link?.status !== 'active') {
    const reconnect = button('primary', t('reconnect'), () => void connect(sample));
    return show([card(heading, muted(t('loginExpired')), reconnect, button('quiet', t('notNow'), leave))]);
  }
  const rows = SIMULATIONS.map((name) =>
    rowButton(name, () => void simulate(sample, name), lines(t(name), t(`${name}Detail`))),
  );
  show([card(heading, muted(t('simulateIntro')), ...rows)], [button('primary', t('done'), leave)]);
}

function sampleRow(sample: SampleOffer): HTMLElement {
  const { id, name, currency, link } = sample;
  const status = link?.status === 'active' ? 'isLinked' : 'needsReconnecting';
  const detail = link ? t(status) : t('sampleContents', currency);
  const open = (): void => (link ? showLinkedSample(sample) : void connect(sample));
  return rowButton(`sample-${id}`, open, tile('flask'), lines(name, detail));
}

export function samplesCard({ samples, hasRealAccounts }: OpenPage): Child {
  if (hasRealAccounts) return el('small', { className: 'aside' }, t('noSamples'));
  return card(el('h2', {}, t('trySample')), muted(t('madeUp')), ...samples.map(sampleRow));
}
