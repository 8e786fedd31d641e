export {dublin} from '@veduta/atlas/cities/britainAndIreland/dublin';
export {edinburgh} from '@veduta/atlas/cities/britainAndIreland/edinburgh';
export {london} from '@veduta/atlas/cities/britainAndIreland/london';
export {manchester} from '@veduta/atlas/cities/britainAndIreland/manchester';
