export * as bangkok from '@veduta/painter/models/landmarks/southeastAsia/bangkok';
export * as jakarta from '@veduta/painter/models/landmarks/southeastAsia/jakarta';
export * as kualaLumpur from '@veduta/painter/models/landmarks/southeastAsia/kualaLumpur';
export * as singapore from '@veduta/painter/models/landmarks/southeastAsia/singapore';
