export {cityHall} from '@veduta/painter/models/landmarks/capeTown/cityHall';
export {clockTower} from '@veduta/painter/models/landmarks/capeTown/clockTower';
export {tableMountain} from '@veduta/painter/models/landmarks/capeTown/tableMountain';
