export {athens} from '@veduta/atlas/cities/southeasternEurope/athens';
export {bled} from '@veduta/atlas/cities/southeasternEurope/bled';
export {edirne} from '@veduta/atlas/cities/southeasternEurope/edirne';
export {istanbul} from '@veduta/atlas/cities/southeasternEurope/istanbul';
