export {amsterdam} from '@veduta/atlas/cities/northernEurope/amsterdam';
export {copenhagen} from '@veduta/atlas/cities/northernEurope/copenhagen';
export {helsinki} from '@veduta/atlas/cities/northernEurope/helsinki';
export {malmoe} from '@veduta/atlas/cities/northernEurope/malmoe';
export {reykjavik} from '@veduta/atlas/cities/northernEurope/reykjavik';
export {stockholm} from '@veduta/atlas/cities/northernEurope/stockholm';
export {tallinn} from '@veduta/atlas/cities/northernEurope/tallinn';
