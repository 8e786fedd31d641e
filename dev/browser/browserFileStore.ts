import axios from 'axios';
import {delMany, get, keys, set} from 'idb-keyval';

import type {FileStore} from '@veduta/app/services/fileStore';

const objectUrls = new Map<string, string>();

async function listPaths(directory: string): Promise<string[]> {
  const paths = await keys<string>();
  return paths.filter(path => path.startsWith(`${directory}/`));
}

async function deletePaths(paths: string[]): Promise<void> {
  await delMany(paths);
  for (const path of paths) {
    URL.revokeObjectURL(objectUrls.get(path) ?? '');
    objectUrls.delete(path);
  }
}

/** Keeps each file as a blob in IndexedDB, under its path. */
export const browserFileStore: FileStore = {
  async findFileUri(path) {
    const blob = await get<Blob>(path);
    if (blob && !objectUrls.has(path)) {
      objectUrls.set(path, URL.createObjectURL(blob));
    }
    return (blob && objectUrls.get(path)) ?? null;
  },
  listFileNames: async directory => (await listPaths(directory)).map(path => path.slice(directory.length + 1)),
  async readText(path) {
    const blob = await get<Blob>(path);
    if (!blob) {
      throw new Error(`No file at ${path}`);
    }
    return blob.text();
  },
  writeText: (path, text) => set(path, new Blob([text])),
  async downloadFile(url, path) {
    const response = await axios.get<Blob>(url, {responseType: 'blob'});
    await set(path, response.data);
  },
  deleteFile: path => deletePaths([path]),
  deleteDirectory: async directory => deletePaths(await listPaths(directory)),
};
