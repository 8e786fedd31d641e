export * as chicago from '@veduta/painter/models/landmarks/usMidwest/chicago';
export * as stLouis from '@veduta/painter/models/landmarks/usMidwest/stLouis';
