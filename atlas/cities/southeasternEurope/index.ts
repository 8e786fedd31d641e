export {athens} from '@veduta/atlas/cities/southeasternEurope/athens';
export {istanbul} from '@veduta/atlas/cities/southeasternEurope/istanbul';
