import * as v from 'valibot';
import type { Clock } from '../runtime/clock';
import { Failure } from '../runtime/failure';
import { inSlices } from '../runtime/pacer';
import type { CatalogEntry } from './catalog';
import { CatalogOrder } from './order';
import { entrySchema } from './schemas';

/** The valid records of an index, in order. An index with none is rejected, even an empty one. */
export async function readIndex(body: unknown, clock: Clock): Promise<CatalogEntry[]> {
  if (!Array.isArray(body)) throw new Failure('download-damaged');
  const order = new CatalogOrder<CatalogEntry>();
  const catalogIds = new Set<string>();
  await inSlices(clock, body, (record) => {
    const { success, output: entry } = v.safeParse(entrySchema, record);
    if (!success || catalogIds.has(entry.catalogId)) return;
    catalogIds.add(entry.catalogId);
    order.add(entry);
  });
  if (catalogIds.size === 0) throw new Failure('download-damaged');
  return order.sorted();
}
