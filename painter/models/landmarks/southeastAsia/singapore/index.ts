export {marinaBaySands} from '@veduta/painter/models/landmarks/southeastAsia/singapore/marinaBaySands';
export {merlion} from '@veduta/painter/models/landmarks/southeastAsia/singapore/merlion';
export {supertreeGrove} from '@veduta/painter/models/landmarks/southeastAsia/singapore/supertreeGrove';
