import { Platform } from 'react-native';

export const ROW_TEST_ID = 'transaction';

function moveFocus(event: KeyboardEvent): void {
  const step = { ArrowDown: 1, ArrowUp: -1 }[event.key];
  if (!step) return;
  const list = event.currentTarget as HTMLElement;
  const rows = [...list.querySelectorAll<HTMLElement>(`[data-testid="${ROW_TEST_ID}"]`)];
  const index = rows.indexOf(event.target as HTMLElement);
  const next = index < 0 ? undefined : rows[index + step];
  if (!next) return;
  event.preventDefault();
  next.focus({ preventScroll: true });
  next.scrollIntoView({ block: 'center' });
}

/** To spread on a view around the list, so that a browser's arrow keys move from row to row. */
export const ROW_KEYS: object = Platform.OS === 'web' ? { onKeyDown: moveFocus } : {};
