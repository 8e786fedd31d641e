import {HOUSE_KIT_IDS, type HouseKitId} from '@veduta/atlas/listedCity';
import {PART_SAMPLES} from '@veduta/painter/models/catalog/partSamples';
import {buildHouse} from '@veduta/painter/models/houses/houseDesign';
import {TOWN_SIZES} from '@veduta/painter/models/houses/houseKit';
import {getHouseKit} from '@veduta/painter/models/houses/registry';
import {type Builder, createLandmarkModel, interpolate, type Model} from '@veduta/painter/models/kit';
import {getLandmark, listLandmarkIds} from '@veduta/painter/models/landmarks/registry';
import {getProp, PROP_IDS} from '@veduta/painter/models/life/registry';
import {DECIDUOUS_SPECIES} from '@veduta/painter/models/nature/deciduousTrees';
import {addCropField, addFlowerBed, addHedge, CROPS} from '@veduta/painter/models/nature/planting';
import {addTree, FOLIAGE_STATES, TREE_SPECIES, type TreeSpecies} from '@veduta/painter/models/nature/trees';

const HOUSES_PER_STREET = 4;
const STREET_WIDTH = 7;
const TREE_RADIUS = 2.6;

export interface CatalogEntry {
  /** A landmark's id, or a path under `parts/`, `houses/`, `nature/` or `life/`. */
  name: string;
  model: Model;
}

/** Rows of houses from a kit's village at the front to its city at the back, with shops at one end. */
function addSampleStreet(builder: Builder, kitId: HouseKitId): void {
  const kit = getHouseKit(kitId);
  TOWN_SIZES.forEach((townSize, row) => {
    const layout = {length: HOUSES_PER_STREET * (kit.width[1] + kit.gap), count: HOUSES_PER_STREET, z: (1 - row) * (kit.depth[1] + STREET_WIDTH)};
    builder.repeatAlong(layout, ({index, count}) => {
      const storeys = Math.round(interpolate(...kit.storeys, (row + (index % 2) * 0.6) / 2.6));
      buildHouse(builder, kit, {width: kit.width[1], depth: kit.depth[1], storeys, isCorner: index === count - 1, hasShop: index < count / 2, townSize});
    });
  });
}

function listKitEntries(kitId: HouseKitId): CatalogEntry[] {
  const centrepieces = Object.entries(getHouseKit(kitId).centrepieces).map(([name, centrepiece]) => ({name: `houses/${kitId}/${name}`, model: createLandmarkModel(centrepiece)}));
  return [{name: `houses/${kitId}/street`, model: {build: builder => addSampleStreet(builder, kitId)}}, ...centrepieces];
}

function listTreeEntries(species: TreeSpecies): CatalogEntry[] {
  const states = species in DECIDUOUS_SPECIES ? FOLIAGE_STATES : (['summer'] as const);
  return states.map(foliage => ({name: `nature/${species}/${foliage}`, model: {build: builder => addTree(builder, {species, foliage, radius: TREE_RADIUS})}}));
}

/** Lists a sample of every model, for contact sheets and geometry checks. */
export function listCatalogEntries(): CatalogEntry[] {
  return [
    ...listLandmarkIds().map(id => ({name: id, model: createLandmarkModel(getLandmark(id))})),
    ...Object.entries(PART_SAMPLES).map(([name, build]) => ({name: `parts/${name}`, model: {build}})),
    ...HOUSE_KIT_IDS.flatMap(listKitEntries),
    ...TREE_SPECIES.flatMap(listTreeEntries),
    ...CROPS.map((crop): CatalogEntry => ({name: `nature/${crop}`, model: {build: builder => addCropField(builder, {width: 12, depth: 9, crop})}})),
    {name: 'nature/hedge', model: {build: builder => addHedge(builder, {length: 6})}},
    {name: 'nature/flowerBed', model: {build: builder => addFlowerBed(builder, {length: 6})}},
    ...PROP_IDS.map(id => ({name: `life/${id}`, model: getProp(id)})),
  ];
}
