export * as delhi from '@veduta/painter/models/landmarks/southAsia/delhi';
export * as hyderabad from '@veduta/painter/models/landmarks/southAsia/hyderabad';
export * as jaipur from '@veduta/painter/models/landmarks/southAsia/jaipur';
export * as madurai from '@veduta/painter/models/landmarks/southAsia/madurai';
export * as mumbai from '@veduta/painter/models/landmarks/southAsia/mumbai';
