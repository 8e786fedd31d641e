import type {CityDefinition} from '@veduta/atlas/listedCity';

export const santoAngelo: CityDefinition = {
  placeId: '3449696',
  terrain: [],
  houseKits: ['latinColonial'],
  landmarks: {
    saoMiguelRuins: {lat: -28.547, lon: -54.556, name: {en: 'Ruins of São Miguel das Missões', pt: 'Ruínas de São Miguel das Missões', es: 'Ruinas de San Miguel de las Misiones'}},
  },
};
