import { isPeriodic, type QueueItem } from './queueItem';

export interface WaitingEntry {
  item: QueueItem;
  /** The sort key. It is older than the item's own when the item replaced another. */
  dueAt: number;
  arrivalIndex: number;
}

/** Sorts an entry of `kind` before an entry of any other kind. */
function compareByKind(kind: QueueItem['kind'], left: WaitingEntry, right: WaitingEntry): number {
  return Number(right.item.kind === kind) - Number(left.item.kind === kind);
}

function compareEntries(left: WaitingEntry, right: WaitingEntry): number {
  return (
    compareByKind('alarm', left, right) ||
    left.dueAt - right.dueAt ||
    compareByKind('finish', left, right) ||
    left.arrivalIndex - right.arrivalIndex
  );
}

/** The items that wait to be played, in order: an alarm, then `dueAt`, finish events, and arrival. */
export class WaitingList {
  private entries: WaitingEntry[] = [];
  private arrivalCount = 0;

  getFirstItem(): QueueItem | undefined {
    return this.entries[0]?.item;
  }

  takeFirstEntry(): WaitingEntry | undefined {
    return this.entries.shift();
  }

  /**
   * A periodic announcement replaces the run's waiting one and inherits its sort key, so an overload
   * neither starves a run nor builds a backlog. Returns the replaced item.
   */
  addItem(item: QueueItem): QueueItem | undefined {
    const replacedIndex = this.findAnnouncementIndex(item);
    const [replaced] = replacedIndex < 0 ? [] : this.entries.splice(replacedIndex, 1);

    // The next period must not be announced before the finish event of the previous one.
    const canInherit =
      replaced &&
      !this.entries
        .slice(replacedIndex)
        .some((entry) => entry.item.runId === item.runId && entry.item.kind === 'finish');
    this.insertEntry(
      canInherit ? { ...replaced, item } : { item, dueAt: item.dueAt, arrivalIndex: this.arrivalCount++ },
    );
    return replaced?.item;
  }

  /** Returns whether `item` is periodic and a newer announcement of its run is waiting. */
  hasReplacement(item: QueueItem): boolean {
    return this.findAnnouncementIndex(item) >= 0;
  }

  insertEntry(entry: WaitingEntry): void {
    const index = this.entries.findLastIndex((other) => compareEntries(other, entry) <= 0) + 1;
    this.entries.splice(index, 0, entry);
  }

  removeItems(predicate: (item: QueueItem) => boolean): QueueItem[] {
    const removedItems = this.entries.map((entry) => entry.item).filter(predicate);
    this.entries = this.entries.filter((entry) => !predicate(entry.item));
    return removedItems;
  }

  /** Returns the index of the run's waiting announcement, or -1 if there is none or `item` is not periodic. */
  private findAnnouncementIndex(item: QueueItem): number {
    if (!isPeriodic(item)) return -1;
    return this.entries.findIndex((entry) => entry.item.runId === item.runId && isPeriodic(entry.item));
  }
}
