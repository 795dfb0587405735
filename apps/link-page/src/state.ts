import type { PageState } from '@savings-rate/domain/linking/page';

/** What the server wrote into the page. */
export const state = JSON.parse(document.getElementById('state')?.textContent ?? '') as PageState;
