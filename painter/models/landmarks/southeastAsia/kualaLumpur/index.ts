export {klTower} from '@veduta/painter/models/landmarks/southeastAsia/kualaLumpur/klTower';
export {petronasTowers} from '@veduta/painter/models/landmarks/southeastAsia/kualaLumpur/petronasTowers';
export {sultanAbdulSamadBuilding} from '@veduta/painter/models/landmarks/southeastAsia/kualaLumpur/sultanAbdulSamadBuilding';
