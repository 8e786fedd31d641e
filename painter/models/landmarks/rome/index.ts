export {colosseum} from '@veduta/painter/models/landmarks/rome/colosseum';
export {stPetersBasilica} from '@veduta/painter/models/landmarks/rome/stPetersBasilica';
export {treviFountain} from '@veduta/painter/models/landmarks/rome/treviFountain';
