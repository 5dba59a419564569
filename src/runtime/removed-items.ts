/**
 * Remembers where the items removed from one list stood, so that removals which are undone in any
 * order give the first order back. The list may change in other ways meanwhile. Items are told
 * apart by identity, so a list that can hold a song twice needs an object for each entry.
 */
export class RemovedItems<Item> {
  private readonly removed = new Set<Item>();
  /** The list as it last stood, with the removed items still in their places. */
  private order: readonly Item[] = [];

  /** Returns `items` without those that are `leaving`. */
  remove(items: readonly Item[], leaving: Iterable<Item>): Item[] {
    this.order = this.withRemoved(items);
    for (const item of leaving) this.removed.add(item);
    return items.filter((item) => !this.removed.has(item));
  }

  /** Returns `items` with those that are `returning` in their places. It is safe to repeat. */
  putBack(items: readonly Item[], returning: Iterable<Item>): Item[] {
    this.order = this.withRemoved(items);
    for (const item of returning) this.removed.delete(item);
    return this.order.filter((item) => !this.removed.has(item));
  }

  /** Each removed item follows the nearest item that was before it and is still in the list. */
  withRemoved(items: readonly Item[]): Item[] {
    const runs = new Map(items.map((item) => [item, [item]]));
    const leading: Item[] = [];
    let run = leading;
    for (const item of items) this.removed.delete(item);
    for (const item of this.order) {
      if (this.removed.has(item)) run.push(item);
      else run = runs.get(item) ?? run;
    }
    return [leading, ...runs.values()].flat();
  }
}
