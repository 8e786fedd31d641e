export {elbphilharmonie} from '@veduta/painter/models/landmarks/hamburg/elbphilharmonie';
export {speicherstadt} from '@veduta/painter/models/landmarks/hamburg/speicherstadt';
export {stMichaelsChurch} from '@veduta/painter/models/landmarks/hamburg/stMichaelsChurch';
