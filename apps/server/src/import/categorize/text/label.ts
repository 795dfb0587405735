import type { Cue } from './lexicon';
import { readable } from './name';
import { hasCue, type Piece } from './pieces';

const MASK_LENGTH = 4;
const MOST_LABEL_PIECES = 7;
export const DIRECTION = /\b(TO|FROM|FR|FRM|TF|A|DE|VERS)$/i;
const ACCOUNT_CUES = new Set<Cue | undefined>([
  'ending',
  'account',
  'savings',
  'card',
  'creditCard',
  'loan',
  'lineOfCredit',
]);
/** Long references are masked like accounts, and stand right after the kind of row. */
const REFERENCE_CUES = new Set<Cue | undefined>(['payment', 'transfer', 'peer']);

/** The pieces that give an account's last digits. */
export function findAccounts(pieces: readonly Piece[]): Piece[] {
  return pieces.filter(({ key, isCode, gap }, index) => {
    const { cues: [cue] = [], spelling = '' } = pieces[index - 1]?.meaning ?? {};
    if (!isCode || cue === 'noise' || !/^X*\d\d+$/.test(key)) return false;
    const isMasked = !REFERENCE_CUES.has(cue) && (key.startsWith('X') || /\.\.|\*\*|…/.test(gap));
    return ACCOUNT_CUES.has(cue) || (key.length >= MASK_LENGTH && (isMasked || DIRECTION.test(spelling)));
  });
}

export const digitsOf = ({ key }: Piece): string => key.replace(/^X+/, '').slice(-MASK_LENGTH);

/** The bank's words without their references, for a row that names no one: "Monthly Service Fee". */
export function labelOf(description: string, pieces: readonly Piece[], accounts: readonly Piece[]): string {
  // A fee goes on to say what it was for, and a branch or a machine where it stands.
  const kind = pieces.findIndex(
    (piece) => hasCue(piece, 'fee') || hasCue(piece, 'cash') || hasCue(piece, 'cheque'),
  );
  const startsDetail = ({ isCode, key, gap }: Piece): boolean =>
    isCode || key === 'FOR' || (gap.endsWith(' /') && hasCue(pieces[kind], 'cash'));
  const end = kind < 0 ? -1 : pieces.findIndex((piece, at) => at > kind && startsDetail(piece));
  const telling = pieces.slice(0, end < 0 ? undefined : end).filter((piece, at) => {
    if (piece.isCode) return accounts.includes(piece);
    return (
      piece.meaning?.cues[0] !== 'noise' && !hasCue(piece, 'holder') && piece.key !== pieces[at - 1]?.key
    );
  });
  const kept = (
    telling.some(({ meaning }) => meaning?.role !== 'link')
      ? telling
      : pieces.filter(({ key }) => key !== '0')
  ).slice(0, MOST_LABEL_PIECES);
  while (kept.length > 1 && kept.at(-1)?.meaning?.role === 'link') kept.pop();
  const words = kept.map((piece) => {
    const gap = /^['’]$/.test(piece.gap) ? '’' : ' ';
    return gap + (accounts.includes(piece) ? digitsOf(piece) : description.slice(piece.start, piece.end));
  });
  return readable(words.join('').slice(1) || description.trim());
}
