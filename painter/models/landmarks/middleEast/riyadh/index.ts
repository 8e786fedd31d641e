export {alFaisaliah} from '@veduta/painter/models/landmarks/middleEast/riyadh/alFaisaliah';
export {kingdomCentre} from '@veduta/painter/models/landmarks/middleEast/riyadh/kingdomCentre';
export {masmak} from '@veduta/painter/models/landmarks/middleEast/riyadh/masmak';
