export {amsterdam} from '@veduta/atlas/cities/northernEurope/amsterdam';
export {copenhagen} from '@veduta/atlas/cities/northernEurope/copenhagen';
export {stockholm} from '@veduta/atlas/cities/northernEurope/stockholm';
