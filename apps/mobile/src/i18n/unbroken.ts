/** Keeps a date or a time on one line. */
export function unbroken(text: string): string {
  return text.replace(/\s/g, '\u00a0');
}
