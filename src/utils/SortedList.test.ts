import fc from 'fast-check';
import { expect, it } from 'vitest';
import { SortedList } from './SortedList';

const compareItems = (first, second) => first.rank - second.rank || first.id - second.id;

// A null rank removes the item. The batch sizes lie on both sides of the limit for patching.
const changeBatch = fc.array(fc.record({ id: fc.nat(200), rank: fc.option(fc.nat(20)) }), {
  maxLength: 150,
  size: 'max',
});

it('equals a full sort after any batches of changes', () => {
  fc.assert(
    fc.property(fc.array(changeBatch), (batches) => {
      const list = new SortedList(compareItems);
      const itemsById = new Map();
      for (const batch of batches) {
        for (const item of batch) {
          const next = item.rank === null ? undefined : item;
          list.replaceItem(itemsById.get(item.id), next);
          itemsById.set(item.id, next);
        }
        expect(list.listItems()).toEqual([...itemsById.values()].filter(Boolean).sort(compareItems));
      }
    }),
  );
});

it('leaves an array that it returned unchanged', () => {
  const item = { id: 1, rank: 1 };
  const list = new SortedList(compareItems, [item]);
  const items = list.listItems();

  list.replaceItem(item, undefined);

  expect([list.listItems(), items]).toEqual([[], [item]]);
});

it('takes changes to sorted and pending items after an abandoned scan', () => {
  const list = new SortedList(compareItems);
  const items = Array.from({ length: 1800 }, (_, id) => ({ id, rank: id % 7 }));
  for (const item of items) list.replaceItem(undefined, item);
  const scan = list.scanItems();
  expect([scan.next().done, scan.next().done]).toEqual([false, false]);

  const nextItems = items.map(({ id }) => ({ id, rank: id % 14 }));
  for (const item of items.reverse()) list.replaceItem(item, nextItems[item.id]);

  expect(list.listItems()).toEqual(nextItems.sort(compareItems));
});

it('keeps the new version of an item that is replaced after more than a batch of removals', () => {
  const items = Array.from({ length: 600 }, (_, id) => ({ id, rank: 0 }));
  const list = new SortedList(compareItems, items);
  const nextItem = { ...items.at(-1), isEdited: true };

  for (const item of items) list.replaceItem(item, item.id === nextItem.id ? nextItem : undefined);

  expect(list.listItems()).toEqual([nextItem]);
});
