import { LRUCache } from 'lru-cache';
import people from '../knowledge/people.json';
import { digitsOf, DIRECTION, findAccounts, labelOf } from './label';
import { inCommonLayout } from './layouts';
import type { Cue } from './lexicon';
import { findNameStart, nameIn, readable } from './name';
import { hasCue, piecesOf, type Piece } from './pieces';
import { beforeKnownTown, findRegion, withoutTown } from './place';
import { findTrade, STRENGTH, tradeOfShape, type Trade } from './trade';
import { keyOf, keysOf, wordsOf } from './words';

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

  /** A broker's word stands in a longer name: "Vanguard Partners". In a shop's, it gives no cue either. */
  isNamesake: boolean;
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

/** No bank says anything useful later than this. */
const LONGEST_READ = 240;
const CACHED_TEXTS = 20_000;
const DATE_OR_REFERENCE =
  /\d\d\/\d\d|\b[a-z]*\d+[a-z]+\d\w*|\d{4,}|(?<=# ?)\d+|(?<=\w\*)(?=\w{5})[a-z]{0,4}\d\w*/gi;
const GIVEN_NAMES = keysOf(people.givenNames);
const POT_NAMES = keysOf(people.potNames);

const MONEY_CUES: readonly Cue[] = [
  'savings',
  'likelySavings',
  'investments',
  'retirement',
  'broker',
  'loan',
  'lineOfCredit',
];

function anyHas(pieces: readonly Piece[], ...cues: Cue[]): boolean {
  for (const { meaning } of pieces) if (meaning?.cues.some((cue) => cues.includes(cue))) return true;
  return false;
}

const isGeneric = ({ meaning }: Piece): boolean =>
  !!meaning &&
  meaning.role !== 'city' &&
  meaning.cues[0] !== 'school' &&
  (meaning.cues.length > 0 || !!meaning.role);
const couldBeInName = ({ key, meaning, fit }: Piece): boolean =>
  (!meaning || fit !== 'whole' || meaning.role === 'city') && !POT_NAMES.has(key);

/** "Vanguard Cleaning" and "Dave Doe" are not the institutions whose names they hold, nor is shop 529 a plan. */
function isMistaken(piece: Piece, name: readonly Piece[], isAtShop: boolean): boolean {
  if (!piece.meaning?.name && piece.key !== '529') return false;
  const { source, cues: [cue] = [], isAmbiguous } = piece.meaning ?? {};
  const hasTrade = name.some(
    ({ meaning, fit }) => meaning?.source === 'trade' && fit === 'whole' && !meaning.cues.length,
  );
  if (piece.key === '529') return isAtShop || hasTrade || name[0]?.meaning?.source === 'brand';
  if (source === 'brand' || cue === 'wallet') return false;
  // Some banks print the name a second time.
  const at = name.findIndex((own) => own.meaning === piece.meaning);
  if (at < 0) return isAmbiguous === true && piece.start > (name[0]?.start ?? 0);
  const isLonger = at > 0 || (name.length > 1 && !isGeneric(name[1] as Piece));
  if (isAmbiguous) return isLonger || (isAtShop && cue !== 'advance');
  return cue === 'broker'
    ? hasTrade || (isLonger && isAtShop)
    : hasTrade && at === 0 && isLonger && cue !== 'insurance';
}

function hasOneMoneyWord(pieces: readonly Piece[]): boolean {
  const found = pieces.filter(({ meaning }) => meaning?.cues.some((cue) => MONEY_CUES.includes(cue)));
  const [only] = found;
  return found.length === 1 && (only?.fit !== 'whole' || !/[ -]/.test(only.meaning?.spelling ?? ''));
}

interface Parts {
  pieces: Piece[];
  start: number;
  holder: Piece[];
  hasPlace: boolean;
}

/** A description's pieces, with the account's holder set apart and without its town. */
function partsOf(description: string, hadTown: boolean): Parts {
  const words = wordsOf(description);
  let region = hadTown ? { at: words.length, hasTown: true } : findRegion(description, words);
  let all = piecesOf(description, words.slice(0, region?.at));
  // People have names like towns'.
  if (region && anyHas(all, 'peer', 'holder')) [all, region] = [piecesOf(description, words), undefined];
  const holder = all.splice(all.findIndex((piece) => hasCue(piece, 'holder')) + 1 || all.length);
  const start = findNameStart(all);
  const pieces = region?.hasTown || anyHas(all, 'peer') ? all : withoutTown(all, start, !!region);
  // Two letters alone are as likely part of a name.
  return { pieces, start, holder, hasPlace: !!region && (region.hasTown || pieces !== all) };
}

function parse(description: string, hadTown: boolean): Text {
  const { pieces, start, holder, hasPlace } = partsOf(description, hadTown);
  const lead = pieces.slice(0, start);
  const isPeer = anyHas(lead, 'peer');
  const isAtShop = hasPlace || anyHas(lead, 'purchase');
  const name = nameIn(pieces.slice(start), isPeer, isAtShop);
  const after = pieces.slice(start + name.length);
  const [first] = name;
  const { name: knownName, source, cues: ownCues = [], isAmbiguous } = first?.meaning ?? {};
  const spelled = description.slice(first?.start ?? 0, name.at(-1)?.end ?? 0);

  const isSent = anyHas(lead, 'peer', 'transfer', 'wallet', 'payment');
  const isBroker = ownCues.includes('broker') && !isAmbiguous;
  const isPerson =
    isSent && GIVEN_NAMES.has(keyOf(spelled.split(' ')[0] ?? '')) && !isBroker && (isPeer || !knownName);
  // A person's name is no shop's, but a third word may still be a trade: "Sam Doe Plumbing".
  const telling = isPerson ? pieces.filter((piece) => piece !== first && piece !== name[1]) : pieces;

  const cues = new Set<Cue>();
  for (const piece of telling)
    if (!isMistaken(piece, name, isAtShop)) piece.meaning?.cues.forEach((cue) => cues.add(cue));
  const trade = findTrade(telling, name) ?? (isSent || !first ? undefined : tradeOfShape(description, name));
  const strength = trade?.strength ?? 0;

  const isBrand = strength === STRENGTH.brand || (strength === STRENGTH.department && name.length === 1);
  const isInstitution = ownCues.some((cue) => cues.has(cue));
  const isKnownName =
    !isPerson &&
    !!knownName &&
    first?.fit !== 'firstWords' &&
    (source === 'brand' || source === 'name' ? isBrand : isInstitution);
  const shown = isKnownName ? knownName : readable(spelled);
  const nameKeys = isKnownName ? [keyOf(knownName)] : name.map(({ key }) => key);
  const hasOwnWords = !name.every(isGeneric);
  const isGenericName = !isKnownName && !hasOwnWords;
  const accounts = cues.has('purchase') ? [] : findAccounts(pieces);

  // Fund companies print "Purchase" after their name, and tills before it or with a town.
  const isTills = (piece: Piece): boolean =>
    hasCue(piece, 'purchase') && !(after.includes(piece) && /^PURCH(ASE)?$/.test(piece.key));
  if (!hasPlace && hasOwnWords && strength < STRENGTH.laterTrade && !pieces.some(isTills))
    cues.delete('purchase');
  // Only a card's number has sixteen digits.
  if (accounts.some(({ key }) => /^X{12}\d{4}$/.test(key)) && !cues.has('savings') && !cues.has('account'))
    cues.add('card');
  // Some banks call a move between one's own accounts an "eTransfer".
  if (isGenericName && first && accounts.length > 0 && cues.has('transfer')) cues.delete('peer');
  const isPurchase = cues.has('purchase') && !cues.has('fee');
  const wallet = first ? undefined : lead.find((piece) => hasCue(piece, 'wallet'))?.meaning?.name;
  const transferAt = pieces.findIndex((piece) => hasCue(piece, 'transfer'));
  return {
    cues: [...cues],
    name: shown,
    nameKeys,
    nameKey: nameKeys.join('').toLowerCase(),
    isKnownName,
    isGenericName,
    hasOwnWords,
    hasLoneMoneyWord: hasOwnWords && !cues.has('product') && cues.size > 0 && hasOneMoneyWord(telling),
    isNamesake: cues.has('broker') && anyHas(name, 'broker') && hasOwnWords && hasOneMoneyWord(telling),
    isPerson,
    couldBePerson:
      isSent &&
      [2, 3].includes(name.length) &&
      name.every(couldBeInName) &&
      lead.some(({ key }) => DIRECTION.test(key) || /^(SENT|RECEIVED|ENVOYE|RECU)$/.test(key)),
    label:
      wallet ?? (first && (cues.size === 0 || isPurchase) ? shown : labelOf(description, pieces, accounts)),
    trade,
    looksLikeShop:
      hasPlace ||
      lead.some(({ meaning }) => meaning?.processor !== undefined && meaning.processor !== 'any') ||
      (after[0]?.gap.includes('#') === true && trade !== undefined) ||
      /_[FVM]$/.test(description),
    leadsWithTransfer:
      transferAt >= 0 && (transferAt < start || pieces[transferAt + 1]?.meaning?.role === 'link'),
    accountDigits: accounts.map(digitsOf),
    hasDirection: pieces.some(
      ({ key }, at) => DIRECTION.test(key) && (at < start || accounts.includes(pieces[at + 1] as Piece)),
    ),
    otherKeys: (holder.length > 0 ? holder : after)
      .filter(({ isCode, meaning }) => !isCode && !meaning?.cues.length)
      .map(({ key }) => key),
  };
}

const texts = new LRUCache<string, Text>({ max: CACHED_TEXTS });

function readOnce(description: string): Text {
  const shop = beforeKnownTown(description);
  const key = shop ? `shop ${shop}` : `text ${description}`;
  let text = texts.get(key);
  if (!text) texts.set(key, (text = parse(inCommonLayout(shop || description), !!shop)));
  return text;
}

/** Rows of one payee differ in dates and references. With those blanked, they are read once. */
export function readDescription(description: string): Text {
  const kept = description.slice(0, LONGEST_READ).trim();
  const text = readOnce(kept.replace(DATE_OR_REFERENCE, '0000'));
  return text.accountDigits.length > 0 || (text.name || text.label).includes('0') ? readOnce(kept) : text;
}
