export {bangkok} from '@veduta/atlas/cities/southeastAsia/bangkok';
export {jakarta} from '@veduta/atlas/cities/southeastAsia/jakarta';
export {kualaLumpur} from '@veduta/atlas/cities/southeastAsia/kualaLumpur';
export {singapore} from '@veduta/atlas/cities/southeastAsia/singapore';
