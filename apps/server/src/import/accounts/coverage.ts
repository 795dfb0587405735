import {
  addDays,
  daysBetween,
  firstDayOf,
  lastDayOf,
  monthOf,
  type Day,
} from '@savings-rate/domain/common/calendar';
import { gapsIn, mergeCoverage } from '@savings-rate/domain/common/coverage';
import type { Account, BalanceJump, DayRange } from '@savings-rate/domain/records/banking';
import { POSTING_DAYS } from '../duplicates/matching';
import type { FileFacts, Stretch } from './importHistory';

/** A stretch cut to the day on which its file was added, since no file knows the days after that. */
type Known = Stretch & { addedOn: Day };

/** Days on which rows are missing. With cents, the balances on either side prove it. */
type Hole = DayRange & Partial<BalanceJump>;

const SHORTEST_MONTH_DAYS = 28;
const RARE_SHARE = 0.01;

/** Whether an account may simply have had no rows on days that no file lists. */
type MayBeQuiet = (days: DayRange) => boolean;

const lastPosting = ({ to, posted }: Stretch): Day => (posted && posted.to > to ? posted.to : to);
const firstPosting = ({ from, posted }: Stretch): Day => posted?.from ?? from;
const between = (before: Day, after: Day): DayRange => ({ from: addDays(before, 1), to: addDays(after, -1) });

function knownStretches(files: readonly FileFacts[]): Known[] {
  return files
    .flatMap(({ stretches, addedOn }) =>
      stretches.map((stretch) => ({ ...stretch, to: stretch.to > addedOn ? addedOn : stretch.to, addedOn })),
    )
    .filter(({ from, to }) => from <= to)
    .sort((a, b) => firstPosting(a).localeCompare(firstPosting(b)));
}

/** The latest day that the files list. */
export function lastDayIn(files: readonly FileFacts[]): Day | undefined {
  return mergeCoverage(knownStretches(files)).at(-1)?.to;
}

/** The account's longest pause, unless that is a rare holiday far beyond all the others. */
function quietDaysOf(files: readonly FileFacts[]): number {
  const pauses = files.flatMap((file) => file.pauses).sort((a, b) => b - a);
  const longestUsual = pauses[Math.floor(pauses.length * RARE_SHARE)] ?? 0;
  return Math.min(pauses[0] ?? 0, 2 * (longestUsual + 1));
}

/** Undefined when nothing is missing between two stretches. */
function holeBetween(before: Stretch, after: Stretch, mayBeQuiet: MayBeQuiet): Hole | undefined {
  const [last, first] = [lastPosting(before), firstPosting(after)];
  if (first <= last) return undefined;
  const unlisted = between(last, first);
  const areAdjacent = unlisted.from > unlisted.to;
  // What posted on the unlisted days was bought on them or just before.
  const bought = addDays(last, -(before.lagDays ?? 0));
  const days = areAdjacent
    ? { from: last, to: first }
    : { ...unlisted, from: bought < before.to ? addDays(bought, 1) : addDays(before.to, 1) };
  const { closingCents } = before;
  const cents =
    closingCents === undefined || after.openingCents === undefined
      ? undefined
      : closingCents - after.openingCents;
  // A wallet that is swept to nothing carries that over whatever went through it.
  if (cents === 0 && closingCents !== 0) return undefined;
  // Banks date the balance of a stated period loosely, so it proves no jump.
  if (cents && !before.isStated && !after.isStated) return { ...days, cents };
  return areAdjacent || (!cents && mayBeQuiet(unlisted)) ? undefined : days;
}

/** Back to the first of a day's month, if the account may have been quiet since. */
function monthStartBefore(day: Day, { isStated }: Stretch, mayBeQuiet: MayBeQuiet): Day {
  const from = firstDayOf(monthOf(day));
  return !isStated && mayBeQuiet({ from, to: addDays(day, -1) }) ? from : day;
}

/** On to the first of these days up to which the account may have been quiet. */
function endAmong(ends: readonly Day[], { to, isStated, addedOn }: Known, mayBeQuiet: MayBeQuiet): Day {
  return (
    ends.find((end) => !isStated && end <= addedOn && mayBeQuiet({ from: addDays(to, 1), to: end })) ?? to
  );
}

/** A hole of a month or more spares the months on either side what they may have been quiet for. */
function narrowed(hole: Hole, before: Known, after: Known, mayBeQuiet: MayBeQuiet): Hole {
  const end = endAmong([lastDayOf(monthOf(before.to))], before, mayBeQuiet);
  const days = between(end, monthStartBefore(firstPosting(after), after, mayBeQuiet));
  return daysBetween(days.from, days.to) + 1 >= SHORTEST_MONTH_DAYS ? { ...hole, ...days } : hole;
}

/** A pending row that no file shows posted may have been cancelled, or be what the next download skipped. */
function unpostedHoles(files: readonly FileFacts[], stretches: readonly Stretch[]): Hole[] {
  const isAccountedFor = (day: Day): boolean =>
    stretches.some(
      ({ from, to, openingCents }) =>
        (from <= day || openingCents !== undefined) && daysBetween(day, to) >= POSTING_DAYS,
    );
  const days = files.flatMap(({ unpostedDays = [] }) => unpostedDays);
  return days.filter((day) => !isAccountedFor(day)).map((day) => ({ from: day, to: day }));
}

/** The days that an account's files vouch for. `wasAnythingDue` knows its regular pay and rent. */
export function coverageOf(
  files: readonly FileFacts[],
  wasAnythingDue: (days: DayRange) => boolean,
): Pick<Account, 'coverage' | 'balanceJumps'> {
  const stretches = knownStretches(files);
  let [furthest] = stretches;
  if (!furthest) return { coverage: [], balanceJumps: undefined };
  const quietDays = quietDaysOf(files);
  const mayBeQuiet: MayBeQuiet = (days) =>
    days.from > days.to || (daysBetween(days.from, days.to) < quietDays && !wasAnythingDue(days));

  const holes = unpostedHoles(files, stretches);
  for (const stretch of stretches.slice(1)) {
    const hole = holeBetween(furthest, stretch, mayBeQuiet);
    if (hole) holes.push(narrowed(hole, furthest, stretch, mayBeQuiet));
    if (lastPosting(stretch) >= lastPosting(furthest)) furthest = stretch;
  }
  const first = stretches.reduce((a, b) => (b.from < a.from ? b : a));
  const last = stretches.reduce((a, b) => (b.to >= a.to ? b : a));
  const from = monthStartBefore(first.from, first, mayBeQuiet);
  const to = endAmong([last.addedOn, lastDayOf(monthOf(last.to))], last, mayBeQuiet);
  const jumps = holes.filter((hole): hole is BalanceJump => hole.cents !== undefined);
  return {
    coverage: gapsIn(mergeCoverage(holes), { from, to }),
    balanceJumps: jumps.length > 0 ? jumps : undefined,
  };
}
