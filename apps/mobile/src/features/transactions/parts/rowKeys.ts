import { Platform } from 'react-native';

export const ROW_TEST_ID = 'transaction';

const topOf = (row: Element): number => row.getBoundingClientRect().top;

function moveFocus(event: KeyboardEvent): void {
  const step = { ArrowDown: 1, ArrowUp: -1, Tab: event.shiftKey ? -1 : 1 }[event.key];
  if (!step) return;
  const list = event.currentTarget as HTMLElement;
  const inPage = [...list.querySelectorAll<HTMLElement>(`[data-testid="${ROW_TEST_ID}"]`)];
  const onScreen = [...inPage].sort((a, b) => topOf(a) - topOf(b));
  const index = onScreen.indexOf(event.target as HTMLElement);
  if (index < 0) return;
  const next = onScreen[index + step];
  if (next) {
    event.preventDefault();
    next.focus({ preventScroll: true });
    next.scrollIntoView({ block: 'center' });
  } else if (event.key === 'Tab') {
    // From the page's own first or last row, the browser's Tab leaves the list.
    inPage.at(step > 0 ? -1 : 0)?.focus({ preventScroll: true });
  }
}

/**
 * To spread on a view around the list. Rows are reused as they scroll, so their order in the page is not
 * the order on screen; this makes Tab and the arrow keys follow the screen.
 */
export const ROW_KEYS: object = Platform.OS === 'web' ? { onKeyDown: moveFocus } : {};
