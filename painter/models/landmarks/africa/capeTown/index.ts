export {cityHall} from '@veduta/painter/models/landmarks/africa/capeTown/cityHall';
export {clockTower} from '@veduta/painter/models/landmarks/africa/capeTown/clockTower';
export {tableMountain} from '@veduta/painter/models/landmarks/africa/capeTown/tableMountain';
