import { LRUCache } from 'lru-cache';
import people from '../knowledge/people.json';
import { cuesOf, hasOneMoneyWord, isGeneric } from './cues';
import { digitsOf, DIRECTION, findAccounts, labelOf } from './label';
import { inCommonLayout } from './layouts';
import type { Cue } from './lexicon';
import { readable } from './name';
import { partsOf } from './parts';
import { anyHas, hasCue, type Piece } from './pieces';
import { beforeKnownTown } from './place';
import { findTrade, STRENGTH, tradeOfShape, type Trade } from './trade';
import { keyOf, keysOf } from './words';

/** All that a description tells by itself. */
export interface Text {
  cues: readonly Cue[];
  /** The counterparty, for people to read; empty when there is none. */
  name: string;
  /** The counterparty's words in the form in which they are compared. */
  nameKeys: readonly string[];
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

const couldBeInName = ({ key, meaning, fit }: Piece): boolean =>
  (!meaning || fit !== 'whole' || meaning.role === 'city') && !POT_NAMES.has(key);

function parse(description: string, hadTown: boolean): Text {
  const parts = partsOf(description, hadTown);
  const { lead, name, after, pieces, holder } = parts;
  const [first] = name;
  const { name: knownName, source, cues: ownCues = [], isAmbiguous } = first?.meaning ?? {};
  const spelled = description.slice(first?.start ?? 0, name.at(-1)?.end ?? 0);

  const isSent = anyHas(lead, 'peer', 'transfer', 'wallet', 'payment');
  const isBroker = ownCues.includes('broker') && !isAmbiguous;
  const isFirm = anyHas(lead, 'peer') ? isBroker : knownName !== undefined;
  const isPerson = isSent && !isFirm && GIVEN_NAMES.has(keyOf(spelled.split(' ')[0] ?? ''));
  // A person's name is no shop's, but a third word may still be a trade: "Sam Doe Plumbing".
  const telling = isPerson ? pieces.filter((piece) => piece !== first && piece !== name[1]) : pieces;
  const trade = findTrade(telling, name) ?? (isSent || !first ? undefined : tradeOfShape(description, name));
  const strength = trade?.strength ?? 0;
  const cues = cuesOf(telling, parts, strength >= STRENGTH.laterTrade);

  const isBrand = strength === STRENGTH.brand || (strength === STRENGTH.department && name.length === 1);
  const isSure = source === 'brand' || source === 'name' ? isBrand : ownCues.some((cue) => cues.has(cue));
  const isKnownName = !!knownName && isSure && !isPerson && first?.fit !== 'firstWords';
  const shown = isKnownName ? knownName : readable(spelled);
  const hasOwnWords = !name.every(isGeneric);
  const isGenericName = !isKnownName && !hasOwnWords;

  const accounts = cues.has('purchase') ? [] : findAccounts(pieces);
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
    nameKeys: isKnownName ? [keyOf(knownName)] : name.map(({ key }) => key),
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
      parts.hasPlace ||
      lead.some(({ meaning }) => meaning?.processor !== undefined && meaning.processor !== 'any') ||
      (after[0]?.gap.includes('#') === true && strength >= STRENGTH.commonName) ||
      /_[FVM]$/.test(description),
    leadsWithTransfer:
      transferAt >= 0 && (transferAt < lead.length || pieces[transferAt + 1]?.meaning?.role === 'link'),
    accountDigits: accounts.map(digitsOf),
    hasDirection: pieces.some(
      ({ key }, at) =>
        DIRECTION.test(key) && (at < lead.length || accounts.includes(pieces[at + 1] as Piece)),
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
