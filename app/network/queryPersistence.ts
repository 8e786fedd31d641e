import {experimental_createQueryPersister, type PersistedQuery} from '@tanstack/query-persist-client-core';
import {hashKey, type Query, type QueryClient} from '@tanstack/react-query';
import {z} from 'zod';

import type {Logger} from '@veduta/app/services/logger';
import type {Storage} from '@veduta/app/storage/storage';

export interface PersistenceDependencies {
  logger: Logger;
  queryClient: QueryClient;
  storage: Storage;
}

interface PersistedResource<Data> {
  /** The first element of the resource's query keys. */
  name: string;
  /** Stored data that fails it is dropped, and fetched again. */
  schema: z.ZodType<Data>;
  /** Limits what is stored. */
  selectStoredData?: (data: Data) => Data;
}

const STORAGE_FORMAT = {version: 2, schema: z.custom<PersistedQuery>()};

function mapQueryData(query: PersistedQuery, mapData: (data: unknown) => unknown): PersistedQuery {
  return {...query, state: {...query.state, data: mapData(query.state.data)}};
}

/** Restores a resource's queries as stale data, so that the first render has them. From then on each result is stored under its own key. */
export async function persistQueries<Data>(
  {logger, queryClient, storage}: PersistenceDependencies,
  {name, schema, selectStoredData = data => data}: PersistedResource<Data>,
): Promise<void> {
  const prefix = `queries/${name}`;
  const readQuery = (key: string) => storage.readCachedValue(key, STORAGE_FORMAT);

  async function listEntries(): Promise<[string, PersistedQuery][]> {
    const keys = (await storage.listKeys()).filter(key => key.startsWith(prefix));
    const queries = await Promise.all(keys.map(readQuery));
    return queries.flatMap((query, index) => (query ? [[keys[index], query]] : []));
  }

  const persister = experimental_createQueryPersister<PersistedQuery>({
    prefix,
    maxAge: Infinity,
    storage: {getItem: readQuery, setItem: (key, query) => storage.writeValue(key, STORAGE_FORMAT, query), removeItem: key => storage.removeValues([key]), entries: listEntries},
    serialize: query => mapQueryData(query, data => selectStoredData(data as Data)),
    deserialize: query => mapQueryData(query, data => schema.parse(data)),
  });

  queryClient.setQueryDefaults([name], {gcTime: Infinity});
  await persister.restoreQueries(queryClient);
  await queryClient.invalidateQueries({queryKey: [name], refetchType: 'none'});

  // Unlike the `persister` query option, this also sees `setQueryData` and `removeQueries`.
  const logFailure = (error: unknown) => logger.warn(`Persisting ${name} failed`, error);
  queryClient.getQueryCache().subscribe(event => {
    const query = event.query as Query;
    if (query.queryKey[0] !== name) return;
    if (event.type === 'updated' && event.action.type === 'success') {
      persister.persistQuery(query).catch(logFailure);
    } else if (event.type === 'removed') {
      persister.removeQueries({queryKey: query.queryKey, exact: true}).catch(logFailure);
    }
  });
}

/** Removes each query of the resource `name` whose key's second element is not one of `retainedParams`. */
export function retainQueries(queryClient: QueryClient, name: string, retainedParams: unknown[]): void {
  const retainedHashes = retainedParams.map(params => hashKey([params]));
  queryClient.removeQueries({queryKey: [name], predicate: ({queryKey: [, params]}) => !retainedHashes.includes(hashKey([params]))});
}
