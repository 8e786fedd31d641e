export {klTower} from '@veduta/painter/models/landmarks/kualaLumpur/klTower';
export {petronasTowers} from '@veduta/painter/models/landmarks/kualaLumpur/petronasTowers';
export {sultanAbdulSamadBuilding} from '@veduta/painter/models/landmarks/kualaLumpur/sultanAbdulSamadBuilding';
