export * as delhi from '@veduta/painter/models/landmarks/southAsia/delhi';
export * as mumbai from '@veduta/painter/models/landmarks/southAsia/mumbai';
