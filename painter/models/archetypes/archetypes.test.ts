import {describe, expect, it} from 'vitest';

import {SAMPLE_LANDMARKS} from '@veduta/painter/models/archetypes/testing/sampleLandmarks';
import {createLandmarkModel, DETAIL_LEVELS} from '@veduta/painter/models/kit';
import {buildMesh, hashMesh, listMeshDefects} from '@veduta/painter/models/testing/meshChecks';

describe.each(Object.entries(SAMPLE_LANDMARKS))('each %s', (_option, samples) => {
  const models = Object.entries(samples).map(([name, landmark]) => ({name, model: createLandmarkModel(landmark)}));

  it.each(['near', 'low'])('has no mesh defects at %s detail', level => {
    const defects = models.flatMap(({name, model}) => listMeshDefects(buildMesh(model, {detail: DETAIL_LEVELS[level]})).map(defect => `${name}: ${defect}`));
    expect(defects).toEqual([]);
  });

  it('has a mesh of its own', () => {
    expect(new Set(models.map(({model}) => hashMesh(buildMesh(model)))).size).toBe(models.length);
  });
});
