import type {CityDefinition} from '@veduta/atlas/listedCity';

export const paraty: CityDefinition = {
  placeId: '3455036',
  terrain: ['coast', 'mountains'],
  isCarFree: true,
  houseKits: ['latinColonial'],
  streetLife: ['sailboat'],
  landmarks: {
    santaRitaChurch: {lat: -23.221, lon: -44.712, name: {en: 'Santa Rita Church', pt: 'Igreja de Santa Rita'}},
  },
};
