import { setImmediate as nextTurn } from 'node:timers/promises';

const LONGEST_TURN_MS = 10;
/** The loops that wait for their next turn. They share it, so a request waits as little for many as for one. */
let waitingCount = 0;

/** Visits every item, letting other requests run every few milliseconds so that long work stalls nobody. */
export async function eachInTurns<Item>(items: Iterable<Item>, visit: (item: Item) => void): Promise<void> {
  let turnStart = performance.now();
  for (const item of items) {
    visit(item);
    if (performance.now() - turnStart > LONGEST_TURN_MS / (waitingCount + 1)) {
      waitingCount += 1;
      await nextTurn();
      waitingCount -= 1;
      turnStart = performance.now();
    }
  }
}

export async function mapInTurns<Item, Result>(
  items: Iterable<Item>,
  toResult: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  await eachInTurns(items, (item) => results.push(toResult(item)));
  return results;
}
