export * as austin from '@veduta/painter/models/landmarks/usSouthwest/austin';
export * as dallas from '@veduta/painter/models/landmarks/usSouthwest/dallas';
export * as houston from '@veduta/painter/models/landmarks/usSouthwest/houston';
export * as lasVegas from '@veduta/painter/models/landmarks/usSouthwest/lasVegas';
export * as sanAntonio from '@veduta/painter/models/landmarks/usSouthwest/sanAntonio';
