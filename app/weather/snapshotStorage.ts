import {z} from 'zod';
import {createStore} from 'zustand/vanilla';

import {type CitiesState, type CityStore, findCity} from '@veduta/app/cities/cityStore';
import type {Logger} from '@veduta/app/services/logger';
import type {ReadonlyStore, Storage} from '@veduta/app/storage/storage';
import {weatherSnapshotSchema} from '@veduta/domain/weather/snapshot';

const snapshotEntrySchema = z.object({
  snapshot: weatherSnapshotSchema,
  /** The place that the city was at. The current-location city changes place under one id. */
  placeId: z.string(),
  /** Identifies the request's point, place and language. */
  requestKey: z.string(),
  /** When a refresh is due, on the phone's clock. The entry stays usable afterwards. */
  staleAtMs: z.number(),
});
type SnapshotEntry = z.infer<typeof snapshotEntrySchema>;

const ENTRY_FORMAT = {version: 1, schema: snapshotEntrySchema};

/** A stored entry is about 100 kB, so it is decoded on first use and not at launch. */
export type SnapshotsByCityId = Partial<Record<string, () => SnapshotEntry | null>>;

/** Each city's last snapshot, under its own key with no age limit. It is removed with its city. */
interface SnapshotStorage extends ReadonlyStore<SnapshotsByCityId> {
  findEntry(cityId: string): SnapshotEntry | null;
  saveEntry(cityId: string, entry: SnapshotEntry): Promise<void>;
}

function getStorageKey(cityId: string): string {
  return `weather/${cityId}`;
}

export async function openSnapshotStorage({cities, logger, storage}: {cities: CityStore; logger: Logger; storage: Storage}): Promise<SnapshotStorage> {
  const storedEntries = await Promise.all(cities.getState().cities.map(async ({id}) => [id, await storage.readLazyCachedValue(getStorageKey(id), ENTRY_FORMAT)] as const));
  const {setState, ...store} = createStore<SnapshotsByCityId>(() => Object.fromEntries(storedEntries));

  async function removeOrphanedEntries(citiesState: CitiesState): Promise<void> {
    const orphanedIds = Object.keys(store.getState()).filter(cityId => !findCity(citiesState, cityId));
    if (orphanedIds.length === 0) return;
    setState(entries => Object.fromEntries(Object.entries(entries).filter(([cityId]) => !orphanedIds.includes(cityId))), true);
    await storage.removeValues(orphanedIds.map(getStorageKey));
  }
  cities.subscribe(state => void removeOrphanedEntries(state).catch(error => logger.warn('Removing stored snapshots failed', error)));

  return {
    ...store,
    findEntry: cityId => store.getState()[cityId]?.() ?? null,
    async saveEntry(cityId, entry) {
      setState({[cityId]: () => entry});
      // A full disk must not hide weather that has already arrived.
      await storage.writeValue(getStorageKey(cityId), ENTRY_FORMAT, entry).catch(error => logger.warn('Storing a snapshot failed', error));
    },
  };
}
