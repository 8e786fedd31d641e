import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {expect, it, onTestFinished} from 'vitest';

import {openDiskFileStore} from '@veduta/server/files/diskFileStore';

const ATTEMPT_COUNT = 20;
const FILE_COUNT = 20;

it("deletes the later scenes while a job still writes an earlier scene's files", async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'veduta-test-'));
  onTestFinished(() => rm(directory, {recursive: true}));
  const store = await openDiskFileStore(directory);
  const content = Buffer.from('content');

  for (let attempt = 0; attempt < ATTEMPT_COUNT; attempt++) {
    await Promise.all([store.writeFile('running/original.jpg', content), store.writeFile('done/original.jpg', content)]);
    const deletion = store.deleteSceneFiles(['running', 'done']);
    const writes = Array.from({length: FILE_COUNT}, (_, index) => store.writeFile(`running/${index}.jpg`, content));
    await Promise.allSettled([deletion, ...writes]);

    expect(await store.getFileSize('done/original.jpg')).toBeNull();
  }
});
