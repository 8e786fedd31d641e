export {flyer} from '@veduta/painter/models/landmarks/southeastAsia/singapore/flyer';
export {marinaBaySands} from '@veduta/painter/models/landmarks/southeastAsia/singapore/marinaBaySands';
export {merlion} from '@veduta/painter/models/landmarks/southeastAsia/singapore/merlion';
export {sultanMosque} from '@veduta/painter/models/landmarks/southeastAsia/singapore/sultanMosque';
export {supertreeGrove} from '@veduta/painter/models/landmarks/southeastAsia/singapore/supertreeGrove';
export {toothRelicTemple} from '@veduta/painter/models/landmarks/southeastAsia/singapore/toothRelicTemple';
