export {notreDameBasilica} from '@veduta/painter/models/landmarks/canada/montreal/notreDameBasilica';
export {olympicStadium} from '@veduta/painter/models/landmarks/canada/montreal/olympicStadium';
export {saintJosephsOratory} from '@veduta/painter/models/landmarks/canada/montreal/saintJosephsOratory';
