export {colosseum} from '@veduta/painter/models/landmarks/italy/rome/colosseum';
export {stPetersBasilica} from '@veduta/painter/models/landmarks/italy/rome/stPetersBasilica';
export {treviFountain} from '@veduta/painter/models/landmarks/italy/rome/treviFountain';
