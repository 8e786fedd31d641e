export {cloudGate} from '@veduta/painter/models/landmarks/usMidwest/chicago/cloudGate';
export {hancockCenter} from '@veduta/painter/models/landmarks/usMidwest/chicago/hancockCenter';
export {marinaCity} from '@veduta/painter/models/landmarks/usMidwest/chicago/marinaCity';
export {waterTower} from '@veduta/painter/models/landmarks/usMidwest/chicago/waterTower';
export {willisTower} from '@veduta/painter/models/landmarks/usMidwest/chicago/willisTower';
export {wrigleyBuilding} from '@veduta/painter/models/landmarks/usMidwest/chicago/wrigleyBuilding';
export {wrigleyField} from '@veduta/painter/models/landmarks/usMidwest/chicago/wrigleyField';
