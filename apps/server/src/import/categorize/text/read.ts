import { LRUCache } from 'lru-cache';
import people from '../knowledge/people.json';
import { DIRECTION, findAccounts, hasCardNumber } from './accounts';
import { wordsIn, type Cue } from './lexicon';
import { findNameStart, labelOf, nameAt, spell } from './payee';
import { findLocation, isRegion, piecesOf, setOf, type Piece } from './pieces';
import { findTrade, isFirstWordsOnly, STRENGTH, tradeOfShape, type Trade } from './trade';
import { fold, lazily } from './words';

/** All that a description tells by itself. */
export interface Text {
  cues: readonly Cue[];
  /** The counterparty, for people to read; empty when there is none. */
  name: string;
  /** The counterparty's words in the form in which they are compared. */
  nameKeys: readonly string[];
  /** The same as one word, for a payee's key. */
  nameKey: string;
  /** The name is a known merchant's or institution's. */
  isKnownName: boolean;
  /** The name is only words such as "Savings" or "Visa". */
  isGenericName: boolean;
  /** The name has words besides an institution's and those such as "Savings". */
  hasOwnWords: boolean;
  /** Among such words, a single one speaks of saving or borrowing. */
  hasLoneMoneyWord: boolean;
  /** The name is an institution's and also an ordinary word or a person's. */
  isAmbiguousName: boolean;
  isPerson: boolean;
  /** Sent to or by two or three words that mean nothing to us, as most people's names do. */
  couldBePerson: boolean;
  /** What to show when the name says too little. */
  label: string;
  trade: Trade | undefined;
  /** Has a town, a store number or a processor's mark, as a shop's rows do. */
  looksLikeShop: boolean;
  /** Starts with the bank's word for a transfer, or says to or from where. */
  leadsWithTransfer: boolean;
  /** Says to whom or from whom. */
  hasDirection: boolean;
  /** The last digits of the accounts that it names. */
  accountDigits: readonly string[];

  /** Unknown words after the name, where direct deposits and debits put the account's holder. */
  otherKeys: readonly string[];
}

const CACHED_DESCRIPTIONS = 20_000;
/** No bank says anything useful later than this. */
const LONGEST_READ = 240;
const DIGIT = /\d/;
const DATE = /\d\d\/\d\d/g;
const REFERENCE = /\b[a-z]*\d+[a-z]+\d\w*|\d{4,}/gi;
const BLANK = '0000';

const BARE_PURCHASE = /^PURCH(ASE)?$/;
const SENT_OR_RECEIVED = /^(SENT|RECEIVED|ENVOYE|RECU)$/;
const MONEY_CUES = new Set<Cue>([
  'broker',
  'savings',
  'likelySavings',
  'investments',
  'retirement',
  'loan',
  'lineOfCredit',
]);
const SENDING_CUES = new Set<Cue>(['transfer', 'wallet', 'payment']);

const givenNames = setOf(people.givenNames);
const potNames = setOf(people.potNames);
const couldBeInName = ({ key, meaning, fit }: Piece): boolean =>
  (!meaning || fit !== 'whole' || meaning.role === 'city') && !potNames().has(key);
const isAddressing = ({ key }: Piece): boolean => DIRECTION.test(key) || SENT_OR_RECEIVED.test(key);
const hasCue = (piece: Piece | undefined, cue: Cue): boolean => piece?.meaning?.cues.includes(cue) ?? false;

/** "Vanguard Cleaning" and "Dave Doe" are not the institutions whose names they hold. */
function isNamesake(piece: Piece, name: readonly Piece[], isAtShop: boolean): boolean {
  const { meaning } = piece;
  if (!meaning?.name || meaning.source === 'brand') return false;
  // Some banks print the name a second time.
  const at = name.findIndex((own) => own.meaning === meaning);
  if (at < 0) return meaning.isAmbiguous === true && piece.start > (name[0]?.start ?? 0);
  const next = name[at + 1];
  const goesOn = next !== undefined && !next.meaning?.cues.length && !next.meaning?.role;
  if (meaning.isAmbiguous) return at > 0 || goesOn || (isAtShop && meaning.cues[0] !== 'advance');
  if (isAtShop && meaning.cues[0] === 'broker') return at > 0 || goesOn;
  return (
    goesOn && next.meaning?.source === 'trade' && next.fit === 'whole' && meaning.cues[0] !== 'insurance'
  );
}

function isGenericWord({ meaning }: Piece): boolean {
  if (!meaning || meaning.role === 'city' || meaning.cues[0] === 'school') return false;
  return meaning.cues.length > 0 || meaning.role !== undefined;
}

function countMoneyWords(pieces: readonly Piece[]): number {
  let count = 0;
  for (const { meaning, fit } of pieces) {
    if (meaning?.cues.some((cue) => MONEY_CUES.has(cue)))
      count += fit === 'whole' ? wordsIn(meaning).length : 1;
  }
  return count;
}

function cuesOf(pieces: readonly Piece[], name: readonly Piece[], isAtShop: boolean): Set<Cue> {
  const cues = new Set<Cue>();
  for (const piece of pieces) {
    if (!piece.meaning?.cues.length || isNamesake(piece, name, isAtShop)) continue;
    for (const cue of piece.meaning.cues) cues.add(cue);
  }
  return cues;
}

function parse(description: string): Text {
  const all = piecesOf(description);
  const holderAt = all.findIndex((piece) => hasCue(piece, 'holder'));
  const own = holderAt < 0 ? all : all.slice(0, holderAt + 1);
  const start = findNameStart(own);
  const lead = own.slice(0, start);
  const isPeer = lead.some((piece) => hasCue(piece, 'peer'));
  const location = isPeer ? -1 : findLocation(own, start);
  const pieces = location < 0 ? own : own.slice(0, location);
  // A city alone may be the end of any name, such as an employer's.
  const hasRegion = location >= 0 && own.slice(location).some(isRegion);
  const name = nameAt(pieces, start, isPeer);
  const [first] = name;
  const after = pieces.slice(start + name.length);

  const isSent = isPeer || lead.some((piece) => piece.meaning?.cues.some((cue) => SENDING_CUES.has(cue)));
  const firstWord = first && fold(/^\S*/.exec(description.slice(first.start))?.[0] ?? '');
  const isBroker = hasCue(first, 'broker') && first?.meaning?.isAmbiguous !== true;
  const isPerson =
    isSent && givenNames().has(firstWord ?? '') && !isBroker && (isPeer || !first?.meaning?.name);
  // A person's name is no shop's, but a third word may still be a trade: "Sam Doe Plumbing".
  const telling = isPerson ? pieces.filter((piece) => piece !== first && piece !== name[1]) : pieces;
  const cues = cuesOf(telling, name, hasRegion || lead.some((piece) => hasCue(piece, 'purchase')));
  const trade = findTrade(telling, name) ?? (isSent ? undefined : tradeOfShape(description, name));

  const { name: knownName, source, cues: ownCues = [] } = first?.meaning ?? {};
  const isKnownName =
    !isPerson &&
    knownName !== undefined &&
    !(first && isFirstWordsOnly(first)) &&
    (source === 'brand' || source === 'name'
      ? (trade?.strength ?? 0) >= STRENGTH.brand &&
        (trade?.strength !== STRENGTH.department || name.length === 1)
      : ownCues.some((cue) => cues.has(cue)));
  const shown = isKnownName ? knownName : spell(description, name);
  const needsLabel = name.length === 0 || (cues.size > 0 && !cues.has('purchase'));
  const accounts = findAccounts(cues.has('purchase') ? [] : pieces);
  const hasOwnWords = !name.every(isGenericWord);
  const isGenericName = !isKnownName && !hasOwnWords;
  // Fund companies print "Purchase" after their name, and tills before it or with a town.
  if (cues.has('purchase') && location < 0 && hasOwnWords && (trade?.strength ?? 0) < STRENGTH.laterTrade) {
    const isTills = (piece: Piece): boolean =>
      hasCue(piece, 'purchase') && !(after.includes(piece) && BARE_PURCHASE.test(piece.key));
    if (!pieces.some(isTills)) cues.delete('purchase');
  }
  if (hasCardNumber(accounts) && !cues.has('savings') && !cues.has('account')) cues.add('card');
  // Some banks call a move between one's own accounts an "eTransfer".
  if (isGenericName && accounts.size > 0 && name.length > 0 && cues.has('transfer')) cues.delete('peer');
  const nameKeys = isKnownName ? [fold(knownName)] : name.map(({ key }) => key);
  const transferAt = pieces.findIndex((piece) => hasCue(piece, 'transfer'));
  return {
    cues: [...cues],
    name: shown,
    nameKeys,
    nameKey: nameKeys.join('').toLowerCase(),
    isKnownName,
    isGenericName,
    hasOwnWords,
    hasLoneMoneyWord: hasOwnWords && cues.size > 0 && !cues.has('product') && countMoneyWords(telling) === 1,
    isAmbiguousName: first?.meaning?.isAmbiguous === true,
    isPerson,
    couldBePerson:
      isSent && lead.some(isAddressing) && name.length >= 2 && name.length <= 3 && name.every(couldBeInName),
    label: needsLabel ? labelOf(description, pieces, accounts) : shown,
    trade,
    looksLikeShop:
      hasRegion ||
      lead.some(({ meaning }) => meaning?.processor !== undefined && meaning.processor !== 'any') ||
      (after[0]?.gap.includes('#') === true && trade !== undefined) ||
      /_[FVM]$/.test(description),
    leadsWithTransfer:
      transferAt >= 0 && (transferAt < start || pieces[transferAt + 1]?.meaning?.role === 'link'),
    accountDigits: [...accounts.values()],
    hasDirection: pieces.some(
      ({ key }, at) => DIRECTION.test(key) && (at < start || accounts.has(pieces[at + 1] as Piece)),
    ),
    otherKeys: (holderAt < 0 ? after : all.slice(holderAt))
      .filter(({ isCode, meaning }) => !isCode && !meaning?.cues.length)
      .map(({ key }) => key),
  };
}

const cache = lazily(() => new LRUCache<string, Text>({ max: CACHED_DESCRIPTIONS }));

function readCached(description: string): Text {
  let text = cache().get(description);
  if (!text) cache().set(description, (text = parse(description)));
  return text;
}

/** Rows of one payee differ in dates and references. With those blanked, they are read once. */
export function readDescription(description: string): Text {
  const kept = description.slice(0, LONGEST_READ);
  if (!DIGIT.test(kept)) return readCached(kept);
  const text = readCached(kept.replace(DATE, '0').replace(REFERENCE, BLANK));
  const needsNumbers = text.accountDigits.length > 0 || text.label.includes('0');
  return needsNumbers ? readCached(kept) : text;
}
