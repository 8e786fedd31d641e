import {describe, expect, it} from 'vitest';

import {FIXTURES} from '@veduta/painter/models/ground/fixtures/registry';
import {listSurfaces} from '@veduta/painter/models/houses/parts';
import {getHouseKit} from '@veduta/painter/models/houses/registry';
import {DETAIL_LEVELS, sampleRange} from '@veduta/painter/models/kit';
import {getLandmark} from '@veduta/painter/models/landmarks/registry';
import {getProp} from '@veduta/painter/models/life/registry';
import {addFerrisWheel, STEEL} from '@veduta/painter/models/parts';
import {mergeMovingParts, poseModelMesh} from '@veduta/painter/models/scene/mergeMeshes';
import {buildMesh, listMeshDefects} from '@veduta/painter/models/testing/meshChecks';

const MOVING_LANDMARK_IDS = [
  ...['london/londonEye', 'vienna/giantWheel', 'stockholm/globen'],
  ...['capeTown/tableMountain', 'bogota/monserrate', 'santiago/sanCristobal', 'rioDeJaneiro/sugarloaf'],
  ...['lasVegas/bellagioFountains', 'singapore/merlion', 'rome/treviFountain', 'dubai/burjKhalifa', 'madrid/cibelesPalace'],
  ...['guadalajara/minerva', 'jakarta/selamatDatangMonument', 'houston/williamsTower', 'washington/whiteHouse'],
];

const THREE_COLOR_WHEEL = {radius: 12, cabinCount: 16, cabins: listSurfaces('gloss', 0xff0000, 0x00ff00, 0x0000ff), rimLight: 0xffffff};
const TRAVELING = {detail: DETAIL_LEVELS.near, isTraveling: true};

/** Returns the fraction of a sample of `mesh`'s vertices that have no vertex of their color at the same position in `other`. */
function measureChange(mesh, other) {
  const vertexCount = mesh.positions.length / 3;
  const isAlike = (vertex, otherVertex) =>
    mesh.colors[vertex * 4] === other.colors[otherVertex * 4] &&
    [0, 1, 2].every(axis => Math.abs(mesh.positions[vertex * 3 + axis] - other.positions[otherVertex * 3 + axis]) < 0.01);
  const vertices = Array.from({length: vertexCount}, (_value, vertex) => vertex);
  const sample = sampleRange(40, fraction => Math.floor(fraction * (vertexCount - 1)));
  return sample.filter(vertex => !vertices.some(otherVertex => isAlike(vertex, otherVertex))).length / sample.length;
}

describe.each([
  ...MOVING_LANDMARK_IDS.map(id => [id, getLandmark(id), {}]),
  ['a windmill', getHouseKit('lowCountries').centrepieces.windmill, {}],
  ['a wheel whose colors do not divide its cabins', builder => addFerrisWheel(builder, STEEL, THREE_COLOR_WHEEL), {}],
  ['a firework', FIXTURES.firework, {}],
  ['rising lanterns', FIXTURES.risingLanterns, {}],
  ['a walker', getProp('person'), TRAVELING],
  ['a cyclist', getProp('bicycle'), TRAVELING],
])('%s', (_name, model, options) => {
  const mesh = buildMesh(model, {...options, separatesMovingParts: true});

  it('moves during the loop', () => {
    expect(measureChange(mergeMovingParts(mesh, 0.21), mergeMovingParts(mesh, 0))).toBeGreaterThan(0.3);
  });

  it('ends the loop as it began', () => {
    expect(measureChange(mergeMovingParts(mesh, 1 - 1e-6), mergeMovingParts(mesh, 0))).toBe(0);
  });
});

describe('moving parts', () => {
  const wheel = getLandmark('london/londonEye');

  it('complete their model at phase 0', () => {
    const posed = poseModelMesh(buildMesh(wheel, {separatesMovingParts: true}), 0);
    expect(measureChange(buildMesh(wheel), posed)).toBe(0);
  });

  it('keep their winding in a mirrored frame', () => {
    const mesh = buildMesh(builder => builder.addAtPose({scale: [-1, 1, 1]}, () => wheel.build(builder)), {separatesMovingParts: true});
    expect(listMeshDefects(mergeMovingParts(mesh, 0))).toEqual([]);
  });

  it('are absent from a person who stands', () => {
    expect(buildMesh(getProp('person'), {detail: DETAIL_LEVELS.near, separatesMovingParts: true}).movingParts).toEqual([]);
  });
});
