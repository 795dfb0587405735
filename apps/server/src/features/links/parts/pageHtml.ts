import { localized } from '@savings-rate/domain/common/locale';
import type { LinkTicket } from '../../../platform/sessions/tickets';
import type { PageState } from '@savings-rate/domain/linking/page';

const TITLE = localized('Link an account', 'Lier un compte');

/** The page's frame. Without a theme it follows the system's. */
export function pageHtml(state: PageState, theme?: LinkTicket['theme']): string {
  // With no "<" in it, no name of the user's can end the element that holds the state.
  const json = JSON.stringify(state).replaceAll('<', '\\u003c');
  return `<!doctype html>
<html lang="${state.locale}" data-theme="${theme ?? 'system'}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
<title>${TITLE[state.locale]}</title>
<link rel="icon" href="/icon.svg">
<link rel="stylesheet" href="/link-page/main.css">
<script type="application/json" id="state">${json}</script>
<script defer src="/link-page/main.js"></script>
</head>
<body></body>
</html>
`;
}
