import type {CityDefinition} from '@veduta/atlas/listedCity';

export const seoul: CityDefinition = {
  placeId: '1835848',
  name: {en: 'Seoul', es: 'Seúl', fr: 'Séoul', it: 'Seul', pt: 'Seul'},
  terrain: ['river', 'hills'],
  houseKits: ['korean', 'highRise'],
  streetLife: ['tourBoat', 'scooter', 'bicycle'],
  landmarks: {
    namsanTower: {lat: 37.551, lon: 126.988, name: {en: 'N Seoul Tower', es: 'Torre de Seúl', fr: 'Tour de Séoul', it: 'Torre di Seul', pt: 'Torre de Seul'}},
    gyeongbokgung: {
      lat: 37.579,
      lon: 126.977,
      name: {
        en: 'Gyeongbokgung Palace',
        es: 'Palacio Gyeongbokgung',
        fr: 'Palais Gyeongbokgung',
        de: 'Gyeongbokgung-Palast',
        it: 'Palazzo Gyeongbokgung',
        pt: 'Palácio Gyeongbokgung',
      },
    },
    lotteWorldTower: {lat: 37.513, lon: 127.103, name: {en: 'Lotte World Tower'}},
    sungnyemun: {
      lat: 37.56,
      lon: 126.975,
      name: {en: 'Namdaemun Gate', es: 'Puerta Namdaemun', fr: 'Porte Namdaemun', de: 'Namdaemun', it: 'Porta Namdaemun', pt: 'Porta Namdaemun'},
    },
    nationalAssembly: {
      lat: 37.532,
      lon: 126.914,
      name: {en: 'National Assembly', es: 'Asamblea Nacional', fr: 'Assemblée nationale', de: 'Nationalversammlung', it: 'Assemblea nazionale', pt: 'Assembleia Nacional'},
    },
    building63: {lat: 37.52, lon: 126.94, name: {en: '63 Building'}},
  },
  neighborhoods: [
    {name: 'Gangnam', lat: 37.498, lon: 127.028, character: 'towers'},
    {name: 'Bukchon', lat: 37.582, lon: 126.985, character: 'oldTown'},
    {name: 'Insa-dong', lat: 37.574, lon: 126.985, character: 'oldTown'},
    {name: 'Myeong-dong', lat: 37.564, lon: 126.985, character: 'nightlife'},
    {name: 'Hongdae', lat: 37.555, lon: 126.923, character: 'nightlife'},
    {name: 'Itaewon', lat: 37.534, lon: 126.994, character: 'nightlife'},
    {name: 'Yeouido', lat: 37.522, lon: 126.924, character: 'towers'},
    {name: 'Jamsil', lat: 37.513, lon: 127.1, character: 'towers'},
    {name: 'Seongsu-dong', lat: 37.544, lon: 127.05, character: 'leafy'},
    {name: 'Banpo', lat: 37.508, lon: 126.998, character: 'waterfront'},
    {name: 'Seochon', lat: 37.58, lon: 126.97, character: 'oldTown'},
    {name: 'Seongbuk-dong', lat: 37.595, lon: 126.996, character: 'leafy'},
  ],
};
