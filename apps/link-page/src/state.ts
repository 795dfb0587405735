import type { PageState } from '../../server/src/features/links/contract';

/** What the server wrote into the page. */
export const state = JSON.parse(document.getElementById('state')?.textContent ?? '') as PageState;
