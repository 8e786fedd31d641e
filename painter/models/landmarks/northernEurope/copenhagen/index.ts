export {churchOfOurSaviour} from '@veduta/painter/models/landmarks/northernEurope/copenhagen/churchOfOurSaviour';
export {littleMermaid} from '@veduta/painter/models/landmarks/northernEurope/copenhagen/littleMermaid';
export {nyhavn} from '@veduta/painter/models/landmarks/northernEurope/copenhagen/nyhavn';
