export * as budapest from '@veduta/painter/models/landmarks/easternEurope/budapest';
export * as prague from '@veduta/painter/models/landmarks/easternEurope/prague';
export * as volgograd from '@veduta/painter/models/landmarks/easternEurope/volgograd';
export * as warsaw from '@veduta/painter/models/landmarks/easternEurope/warsaw';
