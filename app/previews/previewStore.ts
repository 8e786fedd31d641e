import pLimit from 'p-limit';
import {z} from 'zod';
import {createStore} from 'zustand/vanilla';

import type {City} from '@veduta/app/cities/city';
import type {CityStore} from '@veduta/app/cities/cityStore';
import type {ApiClient} from '@veduta/app/network/apiClient';
import {formatFileName, getPreviewKeys, isFileFresh, parseFileName, type PreviewFile, type PreviewRequest, selectRetainedFiles} from '@veduta/app/previews/previewFiles';
import {getCityModelRequest} from '@veduta/app/previews/townModel';
import type {Services} from '@veduta/app/services/services';
import type {ReadonlyStore} from '@veduta/app/storage/storage';
import {waitForTimeout} from '@veduta/app/utils/timeout';

const DIRECTORY = 'cache/previews';
export const POLL_INTERVAL_MS = 500;
export const MAX_POLL_COUNT = 40;

/** The body is empty while the server draws the preview. */
const imageBytesSchema = z.custom<ArrayBuffer>().transform(buffer => new Uint8Array(buffer));

/** The free pictures of towns and landmarks that are on the phone. The state is newest first. */
export interface PreviewStore extends ReadonlyStore<{previewFiles: PreviewFile[]}> {
  /** Falls back to the same subject in another light or language, and then to null. */
  findPreviewUri(request: PreviewRequest): string | null;
  /** Downloads the preview unless a fresh one is stored. It never rejects, because every screen works without previews. */
  loadPreview(request: PreviewRequest): Promise<void>;
  /** Like `loadPreview`, but serialized, so that a row of thumbnails does not fill the server's queue. Aborting `signal` removes it from the queue. */
  enqueuePreview(request: PreviewRequest, signal: AbortSignal): Promise<void>;
  deleteAllPreviews(): Promise<void>;
}

interface PreviewStoreDependencies extends Pick<Services, 'clock' | 'files' | 'logger'> {
  api: ApiClient;
  cities: CityStore;
}

async function pollImageBytes(api: ApiClient, request: PreviewRequest, signal: AbortSignal): Promise<Uint8Array<ArrayBuffer>> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    const bytes = await api.sendRequest({path: '/previews', query: request, responseType: 'arraybuffer', schema: imageBytesSchema, signal});
    if (bytes.length > 0) return bytes;
    await waitForTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`The preview was not ready after ${MAX_POLL_COUNT} requests`);
}

function waitForAbort(signal: AbortSignal): Promise<void> {
  return new Promise(resolve => signal.addEventListener('abort', () => resolve()));
}

export async function openPreviewStore({api, cities, clock, files, logger}: PreviewStoreDependencies): Promise<PreviewStore> {
  const storedFiles = (await files.listFileNames(DIRECTORY)).flatMap(fileName => parseFileName(fileName) ?? []);
  const {setState, ...store} = createStore(() => ({previewFiles: storedFiles.sort((first, second) => second.fetchedAtMs - first.fetchedAtMs)}));
  const pendingDownloads = new Map<string, Promise<void>>();
  const runExclusively = pLimit(1);
  let downloadController = new AbortController();

  const getPath = (file: PreviewFile) => `${DIRECTORY}/${formatFileName(file)}` as const;

  function findExactFile(request: PreviewRequest): PreviewFile | undefined {
    const {subjectKey, variantKey} = getPreviewKeys(request);
    return store.getState().previewFiles.find(file => file.subjectKey === subjectKey && file.variantKey === variantKey);
  }

  async function downloadPreview(request: PreviewRequest, signal: AbortSignal): Promise<void> {
    const bytes = await pollImageBytes(api, request, signal);
    const newFile = {...getPreviewKeys(request), fetchedAtMs: clock.now().getTime()};
    await files.writeBytes(getPath(newFile), bytes);
    if (signal.aborted) return files.deleteFile(getPath(newFile));

    const previousFiles = store.getState().previewFiles;
    const replacedFile = findExactFile(request);
    const modelKeys = cities.getState().cities.map(city => getPreviewKeys(getCityModelRequest(city)).subjectKey);
    const previewFiles = selectRetainedFiles([newFile, ...previousFiles.filter(file => file !== replacedFile)], modelKeys, clock.now());
    setState({previewFiles});
    const retainedPaths = new Set(previewFiles.map(getPath));
    const evictedPaths = previousFiles.map(getPath).filter(path => !retainedPaths.has(path));
    await Promise.all(evictedPaths.map(path => files.deleteFile(path)));
  }

  async function loadPreview(request: PreviewRequest): Promise<void> {
    const storedFile = findExactFile(request);
    // Android may clear the cache directory while the app runs.
    if (storedFile && isFileFresh(storedFile, clock.now()) && files.findFileUri(getPath(storedFile))) return;

    const key = JSON.stringify(getPreviewKeys(request));
    if (!pendingDownloads.has(key)) {
      const download = downloadPreview(request, downloadController.signal)
        .catch(error => logger.warn('Loading a preview failed', error))
        .finally(() => pendingDownloads.delete(key));
      pendingDownloads.set(key, download);
    }
    await pendingDownloads.get(key);
  }

  return {
    ...store,
    findPreviewUri(request) {
      const {subjectKey} = getPreviewKeys(request);
      const file = findExactFile(request) ?? store.getState().previewFiles.find(candidate => candidate.subjectKey === subjectKey);
      return file ? files.findFileUri(getPath(file)) : null;
    },
    loadPreview,
    enqueuePreview: (request, signal) => runExclusively(() => (signal.aborted ? undefined : Promise.race([loadPreview(request), waitForAbort(signal)]))),
    async deleteAllPreviews() {
      downloadController.abort();
      downloadController = new AbortController();
      setState({previewFiles: []});
      await files.deleteDirectory(DIRECTORY);
    },
  };
}

/** Returns the stored model of `city` without waiting, and starts its download if that is due. The store changes when it arrives. */
export function requestCityModelUri(previews: PreviewStore, city: City): string | null {
  const request = getCityModelRequest(city);
  void previews.loadPreview(request);
  return previews.findPreviewUri(request);
}
