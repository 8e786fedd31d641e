import fs from 'node:fs/promises';
import path from 'node:path';

import type {FileStore} from '@veduta/server/files/fileStore';
import {StartupError} from '@veduta/server/startupError';

const LIST_BATCH_SIZE = 1000;
/** Room for the files of a full queue. */
const MIN_FREE_BYTES = 256 * 1024 * 1024;

export async function openDiskFileStore(directory: string): Promise<FileStore> {
  try {
    await fs.mkdir(directory, {recursive: true});
    await fs.access(directory, fs.constants.W_OK);
  } catch (error) {
    throw new StartupError(`Cannot write to ${directory}. Set FILES_DIR to a writable directory.`, {cause: error});
  }

  return {
    async canWrite() {
      const usage = await fs.statfs(directory).catch(() => null);
      return usage !== null && usage.bavail * usage.bsize >= MIN_FREE_BYTES;
    },

    async writeFile(key, content) {
      const filePath = path.join(directory, key);
      await fs.mkdir(path.dirname(filePath), {recursive: true});
      await fs.writeFile(filePath, content, {flush: true});
    },

    async getFileSize(key) {
      try {
        return (await fs.stat(path.join(directory, key))).size;
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
          return null;
        }
        throw error;
      }
    },

    async readFile(key, range) {
      const file = await fs.open(path.join(directory, key));
      return file.createReadStream(range);
    },

    async *listPrefixes() {
      let batch: string[] = [];
      for await (const entry of await fs.opendir(directory)) {
        batch.push(entry.name);
        if (batch.length === LIST_BATCH_SIZE) {
          yield batch;
          batch = [];
        }
      }
      yield batch;
    },

    async deleteSceneFiles(sceneIds) {
      for (const sceneId of sceneIds) {
        // A job that has just been cancelled may still add files, which fails an attempt with ENOTEMPTY.
        await fs.rm(path.join(directory, sceneId), {recursive: true, force: true, maxRetries: 5});
      }
    },
  };
}
