import { createId } from '@/utils/id';

/** Consecutive items that are stored as one record. Equal content is recognised by identity. */
export interface Chunk<Item = object> {
  id: string;
  items: Item[];
}

function hasSameItems(chunk: Chunk, items: object[]): boolean {
  return (
    chunk.items.length === items.length && items.every((item, index) => item === chunk.items[index])
  );
}

/**
 * Splits `items` into chunks, and reuses every stored chunk that is unchanged. Chunks start where
 * they started before, so deleting an item changes only its own.
 */
export function assignChunks(
  items: readonly object[],
  maxChunkSize: number,
  storedChunks: Iterable<Chunk>,
): Chunk[] {
  const storedByFirstItem = new Map([...storedChunks].map((chunk) => [chunk.items[0], chunk]));
  const groups: object[][] = [];
  for (const item of items) {
    const lastGroup = groups.at(-1);
    if (lastGroup && lastGroup.length < maxChunkSize && !storedByFirstItem.has(item)) {
      lastGroup.push(item);
    } else {
      groups.push([item]);
    }
  }
  return groups.map((group) => {
    const storedChunk = storedByFirstItem.get(group[0]);
    const isUnchanged = storedChunk !== undefined && hasSameItems(storedChunk, group);
    return isUnchanged ? storedChunk : { id: createId(), items: group };
  });
}
