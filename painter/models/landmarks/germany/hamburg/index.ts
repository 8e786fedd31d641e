export {elbphilharmonie} from '@veduta/painter/models/landmarks/germany/hamburg/elbphilharmonie';
export {speicherstadt} from '@veduta/painter/models/landmarks/germany/hamburg/speicherstadt';
export {stMichaelsChurch} from '@veduta/painter/models/landmarks/germany/hamburg/stMichaelsChurch';
