export {arcoDellaPace} from '@veduta/painter/models/landmarks/italy/milan/arcoDellaPace';
export {boscoVerticale} from '@veduta/painter/models/landmarks/italy/milan/boscoVerticale';
export {duomo} from '@veduta/painter/models/landmarks/italy/milan/duomo';
export {galleria} from '@veduta/painter/models/landmarks/italy/milan/galleria';
export {sanSiro} from '@veduta/painter/models/landmarks/italy/milan/sanSiro';
export {sforzaCastle} from '@veduta/painter/models/landmarks/italy/milan/sforzaCastle';
export {unicreditTower} from '@veduta/painter/models/landmarks/italy/milan/unicreditTower';
