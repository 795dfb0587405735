const indexes = new WeakMap<Element, number>();
const unsorted = new Set<Element>();

/** Works outwards from the cell that has the focus, since a cell loses it when it is moved. */
function sortCells(list: Element): void {
  const cells = [...list.children].sort((a, b) => (indexes.get(a) ?? 0) - (indexes.get(b) ?? 0));
  const focused = cells.findIndex((cell) => cell.contains(document.activeElement));
  const start = focused < 0 ? Math.floor(cells.length / 2) : focused;
  for (let at = start; at < cells.length - 1; at += 1) {
    const [cell, next] = cells.slice(at) as [Element, Element];
    if (cell.nextSibling !== next) cell.after(next);
  }
  for (let at = start; at > 0; at -= 1) {
    const [previous, cell] = cells.slice(at - 1) as [Element, Element];
    if (cell.previousSibling !== previous) cell.before(previous);
  }
}

/**
 * A list reuses its cells and places them by coordinates. In a browser, screen readers and the Tab key go by
 * their order in the page instead, so the cells are sorted there once React has drawn them.
 */
export function keepInReadingOrder(cell: Element, index: number): void {
  indexes.set(cell, index);
  const list = cell.parentElement;
  if (!list || unsorted.has(list)) return;
  unsorted.add(list);
  queueMicrotask(() => {
    unsorted.delete(list);
    sortCells(list);
  });
}
