import type {HouseKitId} from '@veduta/atlas/listedCity';
import {FIXTURES} from '@veduta/painter/models/ground/fixtures/registry';
import {buildIslet} from '@veduta/painter/models/ground/island';
import {STRUCTURES} from '@veduta/painter/models/ground/structures/registry';
import {DESTINATION_CENTREPIECES} from '@veduta/painter/models/houses/destinations';
import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import {buildHouse} from '@veduta/painter/models/houses/houseDesign';
import {getHouseKit} from '@veduta/painter/models/houses/registry';
import {type Builder, createLandmarkModel, type Landmark, type Model, type ObjectKind} from '@veduta/painter/models/kit';
import {getLandmark} from '@veduta/painter/models/landmarks/registry';
import {getProp, type PropId} from '@veduta/painter/models/life/registry';
import {addWake} from '@veduta/painter/models/life/wake';
import {addCropField} from '@veduta/painter/models/nature/planting';
import {addTree} from '@veduta/painter/models/nature/trees';
import {addPaperTree} from '@veduta/painter/models/paper/paperTrees';
import {CUTOUTS} from '@veduta/painter/models/paper/registry';
import {buildSheet} from '@veduta/painter/models/paper/sheets';
import {buildStrip} from '@veduta/painter/models/paper/strips';
import type {ModelReference} from '@veduta/painter/models/scene/modelReference';
import {buildCityBlock} from '@veduta/painter/models/world/cityBlock';
import {buildGrove} from '@veduta/painter/models/world/grove';

export interface ResolvedModel {
  model: Model;
  kind: ObjectKind;
}

function buildProp(builder: Builder, {id, wakeLength}: {id: PropId; wakeLength?: number}): void {
  getProp(id).build(builder);
  if (wakeLength) addWake(builder, {length: wakeLength});
}

function getCenterpiece(kitId: HouseKitId, id: string, isRelease1 = false): Landmark {
  const centrepieces: Record<string, Centrepiece> = {...DESTINATION_CENTREPIECES, ...getHouseKit(kitId).centrepieces};
  if (!Object.hasOwn(centrepieces, id)) throw new Error(`No centrepiece model has the id "${kitId}/${id}".`);
  const centrepiece = centrepieces[id];
  return isRelease1 ? (centrepiece.release1 ?? centrepiece) : centrepiece;
}

export function resolveModel(reference: ModelReference): ResolvedModel {
  switch (reference.type) {
    case 'landmark': {
      const landmark = getLandmark(reference.id);
      return {kind: landmark.site === 'backdrop' ? 'backdrop' : 'landmark', model: createLandmarkModel(landmark, reference)};
    }
    case 'centrepiece':
      return {kind: 'landmark', model: createLandmarkModel(getCenterpiece(reference.kit, reference.id, reference.isRelease1))};
    case 'house':
      return {kind: 'house', model: {build: builder => buildHouse(builder, getHouseKit(reference.kit), reference)}};
    case 'tree':
      return {kind: 'plant', model: {build: builder => addTree(builder, reference)}};
    case 'grove':
      return {kind: 'plant', model: {build: builder => buildGrove(builder, reference)}};
    case 'cityBlock':
      return {kind: 'house', model: {build: builder => buildCityBlock(builder, reference)}};
    case 'field':
      return {kind: 'plant', model: {build: builder => addCropField(builder, reference)}};
    case 'prop':
      return {kind: 'prop', model: {...getProp(reference.id), build: builder => buildProp(builder, reference)}};
    case 'fixture':
      return {kind: 'prop', model: {build: FIXTURES[reference.id]}};
    case 'structure':
      return {kind: 'ground', model: {build: builder => STRUCTURES[reference.id](builder, reference)}};
    case 'islet':
      return {kind: 'ground', model: {build: builder => buildIslet(builder, reference)}};
    case 'sheet':
      return {kind: 'ground', model: {build: builder => buildSheet(builder, reference)}};
    case 'strip':
      return {kind: 'ground', model: {build: builder => buildStrip(builder, reference)}};
    case 'paperTree':
      return {kind: 'plant', model: {build: builder => addPaperTree(builder, reference)}};
    case 'cutout': {
      const {kind, build} = CUTOUTS[reference.id];
      return {kind, model: {build: builder => builder.addAtPose({scale: [reference.isMirrored ? -1 : 1, 1, 1]}, () => build(builder, reference))}};
    }
  }
}
