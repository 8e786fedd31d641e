import type {CityDefinition} from '@veduta/atlas/listedCity';

export const hoChiMinhCity: CityDefinition = {
  placeId: '1566083',
  terrain: ['river'],
  houseKits: ['vietnamese', 'highRise'],
  streetLife: ['scooter'],
  landmarks: {
    notreDameCathedral: {
      lat: 10.78,
      lon: 106.699,
      name: {
        en: 'Notre-Dame Cathedral',
        es: 'Catedral de Notre-Dame',
        pt: 'Catedral de Notre-Dame',
        fr: 'Cathédrale Notre-Dame',
        de: 'Kathedrale Notre-Dame',
        it: 'Cattedrale di Notre-Dame',
      },
    },
    bitexcoTower: {lat: 10.772, lon: 106.704, name: {en: 'Bitexco Tower', es: 'Torre Bitexco', it: 'Torre Bitexco', pt: 'Torre Bitexco', fr: 'Tour Bitexco'}},
  },
  neighborhoods: [
    {name: 'Bến Nghé', lat: 10.779, lon: 106.703, character: 'towers'},
    {name: 'Chợ Lớn', lat: 10.753, lon: 106.657, character: 'oldTown'},
    {name: 'Thảo Điền', lat: 10.805, lon: 106.735, character: 'leafy'},
    {name: 'Phạm Ngũ Lão', lat: 10.767, lon: 106.692, character: 'nightlife'},
  ],
};
