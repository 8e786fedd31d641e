export * as chicago from '@veduta/painter/models/landmarks/usMidwest/chicago';
export * as columbus from '@veduta/painter/models/landmarks/usMidwest/columbus';
export * as detroit from '@veduta/painter/models/landmarks/usMidwest/detroit';
export * as duluth from '@veduta/painter/models/landmarks/usMidwest/duluth';
export * as indianapolis from '@veduta/painter/models/landmarks/usMidwest/indianapolis';
export * as madison from '@veduta/painter/models/landmarks/usMidwest/madison';
export * as stLouis from '@veduta/painter/models/landmarks/usMidwest/stLouis';
