import type {CityDefinition} from '@veduta/atlas/listedCity';

export const oslo: CityDefinition = {
  placeId: '3143244',
  terrain: ['coast', 'hills'],
  houseKits: ['nordic'],
  streetLife: ['blueTram', 'ferry'],
  landmarks: {
    cityHall: {lat: 59.912, lon: 10.734, name: {en: 'City Hall', es: 'Ayuntamiento', fr: 'Hôtel de ville', de: 'Rathaus', it: 'Municipio', pt: 'Câmara Municipal'}},
    operaHouse: {lat: 59.907, lon: 10.753, name: {en: 'Opera House', es: 'Ópera de Oslo', pt: 'Ópera de Oslo', fr: 'Opéra d’Oslo', de: 'Opernhaus', it: 'Teatro dell’Opera'}},
    holmenkollen: {
      lat: 59.964,
      lon: 10.667,
      name: {
        en: 'Holmenkollen Ski Jump',
        es: 'Trampolín de Holmenkollen',
        fr: 'Tremplin de Holmenkollen',
        de: 'Holmenkollbakken',
        it: 'Trampolino di Holmenkollen',
        pt: 'Trampolim de Holmenkollen',
      },
    },
  },
  neighborhoods: [
    {name: 'Sentrum', lat: 59.913, lon: 10.742, character: 'oldTown'},
    {name: 'Bjørvika', lat: 59.907, lon: 10.757, character: 'towers'},
    {name: 'Aker Brygge', lat: 59.91, lon: 10.726, character: 'waterfront'},
    {name: 'Grünerløkka', lat: 59.923, lon: 10.759, character: 'nightlife'},
    {name: 'Frogner', lat: 59.92, lon: 10.707, character: 'leafy'},
  ],
};
