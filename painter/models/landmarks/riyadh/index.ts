export {alFaisaliah} from '@veduta/painter/models/landmarks/riyadh/alFaisaliah';
export {kingdomCentre} from '@veduta/painter/models/landmarks/riyadh/kingdomCentre';
export {masmak} from '@veduta/painter/models/landmarks/riyadh/masmak';
