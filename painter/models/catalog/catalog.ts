import {HOUSE_KIT_IDS, type HouseKitId} from '@veduta/atlas/listedCity';
import {PART_SAMPLES} from '@veduta/painter/models/catalog/partSamples';
import {getHouseKit} from '@veduta/painter/models/houses/registry';
import {type Builder, createLandmarkModel, interpolate, type Model} from '@veduta/painter/models/kit';
import {getLandmark, listLandmarkIds} from '@veduta/painter/models/landmarks/registry';
import {getProp, PROP_IDS} from '@veduta/painter/models/life/registry';
import {DECIDUOUS_SPECIES} from '@veduta/painter/models/nature/deciduousTrees';
import {addCropField, addFlowerBed, addHedge, CROPS} from '@veduta/painter/models/nature/planting';
import {addTree, FOLIAGE_STATES, TREE_SPECIES, type TreeSpecies} from '@veduta/painter/models/nature/trees';

const HOUSES_PER_STREET = 3;
const TREE_RADIUS = 2.6;

export interface CatalogEntry {
  /** A landmark's id, or a path under `parts/`, `houses/`, `nature/` or `life/`. */
  name: string;
  model: Model;
}

/** A row of houses from the kit's smallest to its largest. */
function addSampleStreet(builder: Builder, kitId: HouseKitId): void {
  const kit = getHouseKit(kitId);
  builder.repeatAlong({length: HOUSES_PER_STREET * (kit.width[1] + kit.gap), count: HOUSES_PER_STREET}, ({index}) => {
    const size = 1 - index / (HOUSES_PER_STREET - 1);
    const storeys = Math.round(interpolate(...kit.storeys, size));
    kit.buildHouse(builder, {width: interpolate(...kit.width, size), depth: interpolate(...kit.depth, size), storeys, isCorner: size === 0, hasShop: index % 2 === 0});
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
