import type {StagedScene, StagingInput} from '@veduta/painter/compose/composeDiorama';
import {createProjection} from '@veduta/painter/compose/geometry/projection';
import {listOuterRoads} from '@veduta/painter/compose/surroundings/outerRoads';
import {listOutskirts} from '@veduta/painter/compose/surroundings/outskirts';
import type {Town} from '@veduta/painter/compose/town/town';
import type {RidgeType, Surroundings} from '@veduta/painter/models/ground/surroundings/surroundingsSchema';
import type {Layout, LayoutObject} from '@veduta/painter/models/scene/layout';

const MIN_TOWER_STOREYS = 9;

function listLandforms({terrain, biome, landmarks, mountainSnowLine}: Town): RidgeType[] {
  // Nameless peaks would compete with a famous mountain.
  const relief = landmarks.some(({landmark}) => landmark.site === 'backdrop') ? 'hills' : terrain.relief;
  if (biome === 'desert') return [({flat: 'dunes', hills: 'mesas', mountains: 'peaks'} as const)[relief], 'dunes', 'plain'];
  const cover = biome === 'tundra' ? 'plain' : 'forest';
  if (relief === 'mountains') return [mountainSnowLine === null ? 'peaks' : 'snowyPeaks', 'peaks', 'hills'];
  return relief === 'hills' ? ['hills', 'hills', cover] : ['plain', cover, cover];
}

/** A city's own outline replaces its nearest landforms. It has towers only if the town in the picture has. */
function listRidges(town: Town, objects: readonly Pick<LayoutObject, 'model'>[]): RidgeType[] {
  const [far, middle, near] = listLandforms(town);
  if (town.size !== 'city') return [far, middle, near];
  const skyline = objects.some(({model}) => model.type === 'house' && model.storeys >= MIN_TOWER_STOREYS) ? 'towers' : 'rooftops';
  return town.terrain.relief === 'flat' ? [far, skyline, 'rooftops'] : [far, middle, skyline];
}

/** Returns surroundings without shores or roads. A perspective view of a drawn style needs them for its ridges and framing branches. */
export function describeSurroundings({town, random}: Pick<StagingInput, 'town' | 'random'>, objects: readonly Pick<LayoutObject, 'model'>[]): Surroundings {
  return {
    surface: {color: town.palette.meadow, material: town.biome === 'desert' ? 'sand' : 'grass'},
    isIsland: false,
    meander: 0,
    isFarmed: town.size !== 'city' && town.vegetation.crops.length > 0,
    roads: [],
    ridges: listRidges(town, objects),
    foreground: {species: random.pickItem(town.vegetation.trees), foliage: town.vegetation.foliage},
  };
}

/** Sets a town in open country that reaches the horizon and the edges of the picture. */
export function extendToLandscape(input: StagingInput, scene: StagedScene): StagedScene & Pick<Layout, 'surroundings'> {
  const {town, camera, random} = input;
  // A canal city that no car can reach stands in a lagoon.
  const isInLagoon = town.hasCanals && town.transport.isCarFree && scene.ground.shoreDistances !== null;
  const shores = {isIsland: isInLagoon || town.kind === 'island', meander: random.pickItem([-1, 1]) * random.nextInteger(6, 12)};
  const surroundings = {...describeSurroundings(input, scene.objects), ...shores, roads: listOuterRoads(scene.ground, shores, createProjection(camera))};
  return {...scene, surroundings, objects: [...scene.objects, ...listOutskirts(input, scene, surroundings)]};
}
