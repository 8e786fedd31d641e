import type {CityDefinition} from '@veduta/atlas/listedCity';

export const guarabira: CityDefinition = {
  placeId: '3398570',
  terrain: ['hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    freiDamiaoMemorial: {lat: -6.836, lon: -35.478, name: {en: 'Frei Damião Memorial', pt: 'Memorial Frei Damião'}},
  },
};
