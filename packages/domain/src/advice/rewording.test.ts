import { expect, it } from 'vitest';
import { isFaithful } from './rewording';

const ENGLISH = 'You spent $610 in December, $190 more than usual. Cutting a third would add 2.0 points.';
const FRENCH = 'Vous avez dépensé 610 $ en décembre, soit 190 $ de plus. Votre taux ne baissera pas.';

it.each([
  [ENGLISH, 'You spent', 'Good to know: you paid'],
  [ENGLISH, 'more than', 'above'],
  [FRENCH, 'Vous avez', 'Bon à savoir : vous avez'],
])('keeps a rewording that says the same: %s, %s, %s', (text, from, to) => {
  expect(isFaithful(text, text.replace(from, to))).toBe(true);
});

it.each([
  [ENGLISH, '$610', '$600'],
  [ENGLISH, '$610 in December, $190', '$190 in December, $610'],
  [ENGLISH, ' points', '%'],
  [ENGLISH, 'points', 'points, a thousand a year'],
  [ENGLISH, 'third', 'third of your rent'],
  [ENGLISH, 'third', 'half'],
  [ENGLISH, 'December', 'November'],
  [ENGLISH, 'more', 'less'],
  [ENGLISH, 'more than', 'under'],
  [ENGLISH, 'spent', 'saved'],
  [ENGLISH, 'would', 'wouldn’t'],
  [FRENCH, 'plus', 'moins'],
  [FRENCH, 'ne baissera pas', 'baissera'],
])('refuses one that changes a fact: %s, %s, %s', (text, from, to) => {
  expect(isFaithful(text, text.replace(from, to))).toBe(false);
});
