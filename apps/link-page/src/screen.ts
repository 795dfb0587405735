import { button, el, muted, present, tile, title, type Child } from './elements';
import { Problem } from './server';
import { t } from './texts';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

const content = el('div', { className: 'content' });
const actions = el('div', { className: 'actions' });
const statusText = el('p', { role: 'status' });
const bar = el('progress', { hidden: true });
const footer = el(
  'div',
  { className: 'footer' },
  el('div', { className: 'status' }, statusText, bar),
  actions,
);
// Named, as the app around its frame has a main landmark too.
document.body.append(el('main', { ariaLabel: document.title }, content, footer));

let hasChanged = false;

/** Replaces the view. Focus stays on a control that is in both views, or else goes to the new title. */
export function show(children: Child[], buttons: Child[] = []): void {
  const focusedId = document.activeElement?.id ?? '';
  const isFirst = !content.hasChildNodes();
  content.replaceChildren(...present(children));
  actions.replaceChildren(...present(buttons));
  say('');
  const kept = document.getElementById(focusedId);
  if (!kept) scrollTo(0, 0);
  if (!isFirst) (kept ?? content.querySelector('h1'))?.focus({ preventScroll: true });
}

export function say(message: string, tone: 'good' | 'bad' | 'working' = 'good'): void {
  footer.querySelector('[role=alert]')?.remove();
  statusText.className = tone;
  statusText.textContent = tone === 'bad' ? '' : message;
  if (tone === 'bad') footer.prepend(el('p', { role: 'alert' }, message));
}

/** Without a share, the bar only shows that work is going on. */
export function showProgress(label: string, share?: number): void {
  say(label, 'working');
  bar.ariaLabel = label;
  if (share === undefined) bar.removeAttribute('value');
  else bar.value = share;
}

/** Keeps the view from being used while the server is asked. Resolves to undefined after showing a problem. */
export async function whileBusy<Reply>(
  label: string,
  work: () => Promise<Reply>,
): Promise<Reply | undefined> {
  const focused = document.activeElement as HTMLElement | null;
  const setBusy = (isBusy: boolean): void => {
    content.inert = actions.inert = isBusy;
    bar.hidden = !isBusy;
  };
  setBusy(true);
  showProgress(label);
  try {
    return await work().finally(() => {
      setBusy(false);
      say('');
      focused?.focus({ preventScroll: true });
    });
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    if (error.reply.code === 'ticket_expired') showExpired();
    else say(error.message, 'bad');
    return undefined;
  }
}

export function noteChange(): void {
  hasChanged = true;
}

/** Tells the app that holds this page to close it, and whether there is anything new to sync. */
export function leave(): void {
  const message = JSON.stringify({ type: hasChanged ? 'linked' : 'closed' });
  // The message holds nothing private, and the content policy decides who may frame the page.
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(message);
  else parent.postMessage(message, '*');
}

function notice(...children: Child[]): HTMLElement {
  return el('div', { className: 'notice' }, ...children);
}

export function finish(): void {
  noteChange();
  show([notice(tile('check'), title(t('finished')), muted(t('goBack')))]);
  leave();
}

export function showExpired(): void {
  const close = button('primary', t('close'), leave);
  show([notice(tile('clock'), title(t('expired')), muted(t('expiredDetail')), close)]);
}
