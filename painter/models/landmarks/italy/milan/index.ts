export {duomo} from '@veduta/painter/models/landmarks/italy/milan/duomo';
export {galleria} from '@veduta/painter/models/landmarks/italy/milan/galleria';
export {sforzaCastle} from '@veduta/painter/models/landmarks/italy/milan/sforzaCastle';
