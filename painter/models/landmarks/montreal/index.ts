export {notreDameBasilica} from '@veduta/painter/models/landmarks/montreal/notreDameBasilica';
export {olympicStadium} from '@veduta/painter/models/landmarks/montreal/olympicStadium';
export {saintJosephsOratory} from '@veduta/painter/models/landmarks/montreal/saintJosephsOratory';
