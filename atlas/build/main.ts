import {mkdirSync, renameSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';
import {serialize} from 'node:v8';

import {buildGazetteer} from '@veduta/atlas/build/buildGazetteer';
import {GAZETTEER_PATH} from '@veduta/atlas/gazetteer/format';

// The rename keeps a process that starts during the build from reading a partial file.
const temporaryPath = `${GAZETTEER_PATH}.${process.pid}.tmp`;
mkdirSync(dirname(GAZETTEER_PATH), {recursive: true});
writeFileSync(temporaryPath, serialize(buildGazetteer()));
renameSync(temporaryPath, GAZETTEER_PATH);
