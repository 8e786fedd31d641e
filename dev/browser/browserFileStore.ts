import axios from 'axios';
import {delMany, entries, set} from 'idb-keyval';

import type {FileStore} from '@veduta/app/services/fileStore';

/** Keeps each file as a blob in IndexedDB, under its path. The blobs' handles are loaded first, because `findFileUri` is synchronous. */
export async function openBrowserFileStore(): Promise<FileStore> {
  const blobs = new Map(await entries<string, Blob>());
  const objectUrls = new Map<string, string>();

  function getBlob(path: string): Blob {
    const blob = blobs.get(path);
    if (!blob) {
      throw new Error(`No file at ${path}`);
    }
    return blob;
  }

  function listPaths(directory: string): string[] {
    return [...blobs.keys()].filter(path => path.startsWith(`${directory}/`));
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await set(path, blob);
    blobs.set(path, blob);
  }

  async function deletePaths(paths: string[]): Promise<void> {
    await delMany(paths);
    for (const path of paths) {
      URL.revokeObjectURL(objectUrls.get(path) ?? '');
      objectUrls.delete(path);
      blobs.delete(path);
    }
  }

  async function moveFile(source: string, destination: string): Promise<void> {
    await writeBlob(destination, getBlob(source));
    await deletePaths([source]);
  }

  // The preview of release 1.0 stored its paths without a root.
  await Promise.all(listPaths('scenes').map(path => moveFile(path, `documents/${path}`)));

  return {
    findFileUri(path) {
      if (blobs.has(path) && !objectUrls.has(path)) {
        objectUrls.set(path, URL.createObjectURL(getBlob(path)));
      }
      return objectUrls.get(path) ?? null;
    },
    listFileNames: directory => Promise.resolve(listPaths(directory).map(path => path.slice(directory.length + 1))),
    readText: async path => getBlob(path).text(),
    writeText: (path, text) => writeBlob(path, new Blob([text])),
    writeBytes: (path, bytes) => writeBlob(path, new Blob([bytes])),
    async downloadFile(url, path, {signal, onProgress} = {}) {
      const response = await axios.get<Blob>(url, {responseType: 'blob', signal, onDownloadProgress: onProgress});
      await writeBlob(path, response.data);
    },
    moveFile,
    deleteFile: path => deletePaths([path]),
    deleteDirectory: directory => deletePaths(listPaths(directory)),
  };
}
