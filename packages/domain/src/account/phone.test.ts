import { expect, test } from 'vitest';
import { phoneField } from './phone';

test.each(['5145550123', '(514) 555-0123', '+1 514 555‑0123', '1.514.555.0123'])('reads %s', (typed) => {
  expect(phoneField.parse(typed)).toBe('+15145550123');
});

test.each(['', '555-0123', '+33 6 12 34 56 78', '014 555 0123', '514 555 0123 x2'])('refuses %j', (typed) => {
  expect(phoneField.safeParse(typed).success).toBe(false);
});
