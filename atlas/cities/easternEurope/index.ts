export {budapest} from '@veduta/atlas/cities/easternEurope/budapest';
export {prague} from '@veduta/atlas/cities/easternEurope/prague';
export {volgograd} from '@veduta/atlas/cities/easternEurope/volgograd';
export {warsaw} from '@veduta/atlas/cities/easternEurope/warsaw';
