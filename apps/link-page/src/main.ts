import { accountLabel } from '@savings-rate/domain/records/accountLabel';
import './main.css';
import type { OpenPage } from '@savings-rate/domain/linking/page';
import { button, card, el, muted, tile, title } from './elements';
import { readPicked } from './files';
import { samplesCard, showLinkedSample } from './samples';
import { show, showExpired, whileBusy } from './screen';
import { state } from './state';
import { t } from './texts';
import { Upload } from './upload';

function showStart(page: OpenPage): void {
  const { account } = page;
  // No `accept`: phones grey out the types that they do not know, and OFX is one of them.
  const picker = el('input', { type: 'file', multiple: true, hidden: true });
  picker.onchange = async () => {
    const files = [...(picker.files ?? [])];
    // So that choosing the same file again, once it is mended, is a change too.
    picker.value = '';
    if (files.length === 0) return;
    const picked = await whileBusy(t('reading'), () => readPicked(files, page.maxBytes));
    if (picked) await new Upload(picked, () => showStart(page)).start();
  };
  const heading = title(account ? t('addTo', accountLabel(account)) : t('addStatement'));
  show([
    card(
      el('header', {}, tile('document'), heading),
      muted(t('howToGet')),
      !account && muted(t('otherApps')),
      picker,
      button('primary', t('chooseFiles'), () => picker.click()),
      el('small', { className: 'aside' }, t('promise')),
    ),
    !account && samplesCard(page),
  ]);
}

function open(page: OpenPage): void {
  const sample = page.samples.find(({ link }) => link && link.id === page.linkId);
  if (sample) showLinkedSample(sample);
  else showStart(page);
}

const root = document.documentElement;
if (root.dataset.theme === 'system' && matchMedia('(prefers-color-scheme: dark)').matches) {
  root.dataset.theme = 'dark';
}
if ('expired' in state) showExpired();
else open(state);
