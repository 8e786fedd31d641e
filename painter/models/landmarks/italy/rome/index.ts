export {castelSantAngelo} from '@veduta/painter/models/landmarks/italy/rome/castelSantAngelo';
export {colosseum} from '@veduta/painter/models/landmarks/italy/rome/colosseum';
export {palazzoDellaCivilta} from '@veduta/painter/models/landmarks/italy/rome/palazzoDellaCivilta';
export {pantheon} from '@veduta/painter/models/landmarks/italy/rome/pantheon';
export {spanishSteps} from '@veduta/painter/models/landmarks/italy/rome/spanishSteps';
export {stPetersBasilica} from '@veduta/painter/models/landmarks/italy/rome/stPetersBasilica';
export {treviFountain} from '@veduta/painter/models/landmarks/italy/rome/treviFountain';
export {vittoriano} from '@veduta/painter/models/landmarks/italy/rome/vittoriano';
