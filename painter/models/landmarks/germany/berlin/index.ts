export {brandenburgGate} from '@veduta/painter/models/landmarks/germany/berlin/brandenburgGate';
export {cathedral} from '@veduta/painter/models/landmarks/germany/berlin/cathedral';
export {charlottenburgPalace} from '@veduta/painter/models/landmarks/germany/berlin/charlottenburgPalace';
export {memorialChurch} from '@veduta/painter/models/landmarks/germany/berlin/memorialChurch';
export {oberbaumBridge} from '@veduta/painter/models/landmarks/germany/berlin/oberbaumBridge';
export {reichstag} from '@veduta/painter/models/landmarks/germany/berlin/reichstag';
export {tvTower} from '@veduta/painter/models/landmarks/germany/berlin/tvTower';
export {victoryColumn} from '@veduta/painter/models/landmarks/germany/berlin/victoryColumn';
