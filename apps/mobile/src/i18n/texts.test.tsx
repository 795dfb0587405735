import { render, screen } from '@testing-library/react-native';
import { Text } from '../components/Text';
import { defineTexts, translator } from './texts';

const texts = defineTexts('test', {
  paid: ['You paid <b>{{payee}}</b>.', 'Vous avez payé <b>{{payee}}</b>.'],
  rows_one: ['{{count}} row', '{{count}} ligne'],
  rows_other: ['{{count}} rows', '{{count}} lignes'],
});

test('each language has its own plurals', () => {
  const counted = (locale) => [0, 1, 2, 1e6].map((count) => translator(texts, locale)('rows', { count }));
  expect(counted('en')).toEqual(['0 rows', '1 row', '2 rows', '1000000 rows']);
  expect(counted('fr-CA')).toEqual(['0 ligne', '1 ligne', '2 lignes', '1000000 lignes']);
});

test.each(['<b>A&W</b>', '{{payee}}', '$t(rows_one)', '$& $1'])('the user’s text %s stays text', (payee) => {
  const t = translator(texts, 'en');
  expect(t('paid', { payee })).toBe(`You paid ${payee}.`);
  render(<Text>{t.rich('paid', { payee })}</Text>);
  expect(screen.getByText(payee)).toBeOnTheScreen();
});
