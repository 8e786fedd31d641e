import {randomUUID} from 'expo-crypto';
import {Directory, File, Paths} from 'expo-file-system';

import type {FilePath, FileStore} from '@veduta/app/services/fileStore';

/* eslint-disable @typescript-eslint/require-await -- `async` turns the errors of expo-file-system's synchronous calls into rejections. */

/** The native move deletes its destination first, so a replaced file is kept under this suffix until the move has ended. */
const BACKUP_SUFFIX = '.replaced';

function resolveUri(path: FilePath): string {
  const [root, ...segments] = path.split('/');
  return Paths.join(root === 'cache' ? Paths.cache : Paths.document, ...segments);
}

function deleteEntry(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

/** Restores the previous content if the app was killed during a replacement. */
function openFile(path: FilePath): File {
  const file = new File(resolveUri(path));
  if (!file.exists) {
    const backup = new File(file.uri + BACKUP_SUFFIX);
    if (backup.exists) backup.moveSync(file);
  }
  return file;
}

/** Synchronous, so that no read falls between the two moves. */
function replaceFile(path: FilePath, sourceUri: string): void {
  const {uri, exists, parentDirectory} = openFile(path);
  parentDirectory.create({intermediates: true, idempotent: true});
  if (exists) new File(uri).moveSync(new File(uri + BACKUP_SUFFIX), {overwrite: true});
  new File(sourceUri).moveSync(new File(uri));
  deleteEntry(new File(uri + BACKUP_SUFFIX));
}

async function writeViaTemporaryFile(path: FilePath, writeContent: (file: File) => unknown): Promise<void> {
  const temporaryFile = new File(Paths.cache, `${randomUUID()}.partial`);
  try {
    await writeContent(temporaryFile);
    replaceFile(path, temporaryFile.uri);
  } finally {
    deleteEntry(temporaryFile);
  }
}

export const phoneFileStore: FileStore = {
  findFileUri(path) {
    const file = openFile(path);
    return file.exists ? file.uri : null;
  },
  async listFileNames(path) {
    const directory = new Directory(resolveUri(path));
    const names = directory.exists ? directory.list().map(entry => entry.name.replace(BACKUP_SUFFIX, '')) : [];
    return [...new Set(names)];
  },
  readText: async path => openFile(path).text(),
  writeText: (path, text) => writeViaTemporaryFile(path, file => file.write(text)),
  writeBytes: (path, bytes) => writeViaTemporaryFile(path, file => file.write(bytes)),
  downloadFile: (url, path, options) => writeViaTemporaryFile(path, file => File.downloadFileAsync(url, file, options)),
  moveFile: async (source, destination) => replaceFile(destination, openFile(source).uri),
  async deleteFile(path) {
    deleteEntry(new File(resolveUri(path) + BACKUP_SUFFIX));
    deleteEntry(new File(resolveUri(path)));
  },
  deleteDirectory: async path => deleteEntry(new Directory(resolveUri(path))),
};
