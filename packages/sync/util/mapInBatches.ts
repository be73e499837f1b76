/** Receives the completed fraction of a task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

type BatchOptions = { batchSize?: number; onProgress?: ProgressListener };

const DEFAULT_BATCH_SIZE = 500;

/** Returns one result per batch. Yields between batches, so that the UI renders and takes input. */
export async function mapInBatches<Item, Result>(
  items: Item[],
  mapBatch: (batch: Item[], startIndex: number) => Result | Promise<Result>,
  { batchSize = DEFAULT_BATCH_SIZE, onProgress }: BatchOptions = {},
): Promise<Result[]> {
  const results: Result[] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    if (startIndex > 0) await new Promise((resolve) => setTimeout(resolve, 0));
    const batch = items.slice(startIndex, startIndex + batchSize);
    results.push(await mapBatch(batch, startIndex));
    onProgress?.((startIndex + batch.length) / items.length);
  }
  return results;
}
