export {april25Bridge} from '@veduta/painter/models/landmarks/iberia/lisbon/april25Bridge';
export {belemTower} from '@veduta/painter/models/landmarks/iberia/lisbon/belemTower';
export {discoveriesMonument} from '@veduta/painter/models/landmarks/iberia/lisbon/discoveriesMonument';
export {jeronimosMonastery} from '@veduta/painter/models/landmarks/iberia/lisbon/jeronimosMonastery';
export {ruaAugustaArch} from '@veduta/painter/models/landmarks/iberia/lisbon/ruaAugustaArch';
export {santaJustaLift} from '@veduta/painter/models/landmarks/iberia/lisbon/santaJustaLift';
export {saoJorgeCastle} from '@veduta/painter/models/landmarks/iberia/lisbon/saoJorgeCastle';
