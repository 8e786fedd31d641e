import type {CityDefinition} from '@veduta/atlas/listedCity';

export const tirana: CityDefinition = {
  placeId: '3183875',
  terrain: ['mountains'],
  houseKits: ['athenian', 'easternEuropean'],
  landmarks: {
    pyramid: {
      lat: 41.323,
      lon: 19.821,
      name: {en: 'Pyramid of Tirana', es: 'Pirámide de Tirana', fr: 'Pyramide de Tirana', de: 'Pyramide von Tirana', it: 'Piramide di Tirana', pt: 'Pirâmide de Tirana'},
    },
    ethemBeyMosque: {
      lat: 41.328,
      lon: 19.819,
      name: {en: 'Et’hem Bey Mosque', es: 'Mezquita de Et’hem Bey', fr: 'Mosquée Et’hem Bey', de: 'Et’hem-Bey-Moschee', it: 'Moschea Et’hem Bey', pt: 'Mesquita Et’hem Bey'},
    },
  },
};
