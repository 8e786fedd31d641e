/* eslint-disable @typescript-eslint/require-await -- `async` turns the errors of expo-file-system's synchronous calls into rejections. */
import {randomUUID} from 'expo-crypto';
import {Directory, File, Paths} from 'expo-file-system';

import type {FileStore} from '@veduta/app/services/fileStore';

/** An interrupted write leaves its partial file in the cache directory, which the system clears. */
async function writeAtomically(path: string, writeContent: (file: File) => unknown): Promise<void> {
  const temporaryFile = new File(Paths.cache, `${randomUUID()}.partial`);
  await writeContent(temporaryFile);
  const destination = new File(Paths.document, path);
  destination.parentDirectory.create({intermediates: true, idempotent: true});
  await temporaryFile.move(destination, {overwrite: true});
}

export async function deleteEntry(entry: File | Directory): Promise<void> {
  if (entry.exists) {
    entry.delete();
  }
}

export const phoneFileStore: FileStore = {
  async findFileUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },
  async listFileNames(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map(entry => entry.name) : [];
  },
  readText: path => new File(Paths.document, path).text(),
  writeText: (path, text) => writeAtomically(path, file => file.write(text)),
  downloadFile: (url, path) => writeAtomically(path, file => File.downloadFileAsync(url, file)),
  deleteFile: path => deleteEntry(new File(Paths.document, path)),
  deleteDirectory: path => deleteEntry(new Directory(Paths.document, path)),
};
