export {duomo} from '@veduta/painter/models/landmarks/milan/duomo';
export {galleria} from '@veduta/painter/models/landmarks/milan/galleria';
export {sforzaCastle} from '@veduta/painter/models/landmarks/milan/sforzaCastle';
