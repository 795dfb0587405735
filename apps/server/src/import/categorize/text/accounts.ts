import type { Cue } from './lexicon';
import type { Piece } from './pieces';

const MASK_LENGTH = 4;
/** Only a card's number has sixteen digits. */
const CARD_MASK = /^X{12}\d{4}$/;
export const DIRECTION = /\b(TO|FROM|FR|FRM|TF|A|DE|VERS)$/;
const ACCOUNT_CUES = new Set<Cue | undefined>([
  'ending',
  'account',
  'savings',
  'card',
  'creditCard',
  'loan',
  'lineOfCredit',
]);

/** The pieces that give an account's last digits, with those digits. */
export function findAccounts(pieces: readonly Piece[]): Map<Piece, string> {
  const accounts = new Map<Piece, string>();
  for (const [index, piece] of pieces.entries()) {
    const { key, isCode, gap } = piece;
    const before = pieces[index - 1]?.meaning;
    if (!isCode || before?.cues[0] === 'noise' || !/^X*\d\d+$/.test(key)) continue;
    // Long references are masked like accounts, and stand right after the kind of row.
    const isReference =
      before?.cues[0] === 'payment' || before?.cues[0] === 'transfer' || before?.cues[0] === 'peer';
    const isMasked =
      !isReference && key.length >= MASK_LENGTH && (key.startsWith('X') || /\.\.|\*\*|…/.test(gap));
    const followsLink = DIRECTION.test(before?.spelling ?? '') && key.length >= MASK_LENGTH;
    if (isMasked || followsLink || ACCOUNT_CUES.has(before?.cues[0])) {
      accounts.set(piece, key.replace(/^X+/, '').slice(-MASK_LENGTH));
    }
  }
  return accounts;
}

export function hasCardNumber(accounts: ReadonlyMap<Piece, string>): boolean {
  return [...accounts.keys()].some(({ key }) => CARD_MASK.test(key));
}
