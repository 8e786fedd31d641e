export * as dubai from '@veduta/painter/models/landmarks/middleEast/dubai';
export * as riyadh from '@veduta/painter/models/landmarks/middleEast/riyadh';
