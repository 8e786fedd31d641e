import type {PlaceFacts} from '@veduta/domain/brief';
import type {Biome} from '@veduta/painter/compose/town/climate';
import {includesCode} from '@veduta/painter/compose/town/countries';
import type {Crop} from '@veduta/painter/models/nature/planting';
import type {FoliageState, TreeSpecies} from '@veduta/painter/models/nature/trees';

/** A list repeats an entry to make it more common. */
export interface Vegetation {
  foliage: FoliageState;
  trees: readonly TreeSpecies[];
  /** For avenues and promenades. */
  streetTree: TreeSpecies;
  crops: readonly Crop[];
}

const VEGETATION_BY_BIOME: Record<Biome, Omit<Vegetation, 'foliage'>> = {
  rainforest: {trees: ['tropical', 'tropical', 'coconutPalm'], streetTree: 'coconutPalm', crops: ['maize', 'cabbages']},
  savanna: {trees: ['acacia', 'tropical', 'tropical', 'coconutPalm'], streetTree: 'coconutPalm', crops: ['maize', 'maize', 'sunflowers']},
  desert: {trees: ['datePalm', 'datePalm', 'datePalm', 'scrub'], streetTree: 'datePalm', crops: ['maize', 'wheat']},
  steppe: {trees: ['broadleaf', 'broadleaf', 'birch', 'scrub'], streetTree: 'broadleaf', crops: ['wheat', 'maize', 'sunflowers']},
  mediterranean: {trees: ['cypress', 'cypress', 'olive', 'stonePine', 'olive'], streetTree: 'cypress', crops: ['vines', 'vines', 'lavender', 'sunflowers', 'wheat']},
  highland: {trees: ['broadleaf', 'broadleaf', 'tropical', 'jacaranda', 'cypress'], streetTree: 'broadleaf', crops: ['maize', 'wheat']},
  subtropical: {trees: ['broadleaf', 'broadleaf', 'tropical', 'datePalm'], streetTree: 'broadleaf', crops: ['maize', 'sunflowers', 'wheat']},
  temperate: {
    trees: ['broadleaf', 'broadleaf', 'broadleaf', 'broadleaf', 'broadleaf', 'cherry', 'birch'],
    streetTree: 'broadleaf',
    crops: ['wheat', 'maize', 'sunflowers'],
  },
  boreal: {trees: ['conifer', 'conifer', 'conifer', 'birch'], streetTree: 'birch', crops: ['wheat']},
  tundra: {trees: ['scrub'], streetTree: 'scrub', crops: []},
};

const TEMPERATE_CROPS_BY_SEASON: Partial<Record<FoliageState, readonly Crop[]>> = {
  spring: ['rapeseed', 'winterWheat', 'cabbages'],
  autumn: ['pumpkins', 'wheat', 'maize', 'fallow'],
};

const RICE_COUNTRIES = 'JP CN KR KP TW VN TH LA KH MM MY ID PH BD IN LK NP BT MG';
const CACTUS_COUNTRIES = 'US MX PE CL BO AR';
/** Their coastal towns are planted with palms, not cacti. */
const FOG_DESERT_COUNTRIES = 'PE CL';

function listRegionalTrees({country, climate, terrain}: PlaceFacts, biome: Biome, foliage: FoliageState): TreeSpecies[] {
  const isFogDesert = terrain.coast && includesCode(FOG_DESERT_COUNTRIES, country);
  if (climate.startsWith('B') && climate !== 'BSk' && includesCode(CACTUS_COUNTRIES, country) && !isFogDesert) return ['cactus', 'cactus', 'cactus', 'scrub'];
  if (includesCode('JP KR', country) && foliage === 'spring') return ['cherry', 'cherry', 'cherry', 'cherry', 'cherry'];
  if (includesCode('CN TW VN', country) && biome === 'subtropical') return ['bamboo'];
  if (biome === 'mediterranean' && climate === 'BSh') return ['datePalm', 'datePalm', 'datePalm', 'datePalm'];
  if (biome === 'mediterranean' && terrain.coast) return ['datePalm'];
  if (biome === 'subtropical' && foliage === 'spring') return ['jacaranda', 'jacaranda'];
  if (terrain.relief === 'mountains' && biome === 'temperate') return ['conifer', 'conifer', 'conifer', 'conifer', 'conifer', 'conifer'];
  // Bare crowns are faint, so evergreens carry a winter scene.
  return foliage === 'bare' && (biome === 'temperate' || biome === 'steppe') ? ['conifer', 'conifer', 'conifer', 'conifer'] : [];
}

function listCrops({country}: PlaceFacts, biome: Biome, foliage: FoliageState): readonly Crop[] {
  const {crops} = VEGETATION_BY_BIOME[biome];
  if (foliage === 'bare' && crops.length > 0) return ['winterWheat', 'cabbages', 'fallow', 'winterWheat'];
  if (country === 'NL' && foliage === 'spring') return ['tulips'];
  const isWet = !['desert', 'steppe', 'boreal', 'tundra'].includes(biome);
  if (isWet && includesCode(RICE_COUNTRIES, country)) return foliage === 'autumn' ? ['wheat', 'rice'] : ['rice', 'rice', 'rice', 'rapeseed'];
  return (biome === 'temperate' ? TEMPERATE_CROPS_BY_SEASON[foliage] : undefined) ?? crops;
}

export function chooseVegetation(place: PlaceFacts, biome: Biome, foliage: FoliageState): Vegetation {
  const {trees, streetTree} = VEGETATION_BY_BIOME[biome];
  return {
    foliage,
    trees: [...trees, ...listRegionalTrees(place, biome, foliage)],
    streetTree: place.terrain.coast && (biome === 'mediterranean' || biome === 'subtropical') ? 'datePalm' : streetTree,
    crops: listCrops(place, biome, foliage),
  };
}
