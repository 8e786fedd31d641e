export {marinaBaySands} from '@veduta/painter/models/landmarks/singapore/marinaBaySands';
export {merlion} from '@veduta/painter/models/landmarks/singapore/merlion';
export {supertreeGrove} from '@veduta/painter/models/landmarks/singapore/supertreeGrove';
