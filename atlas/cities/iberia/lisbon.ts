import type {CityDefinition} from '@veduta/atlas/listedCity';

export const lisbon: CityDefinition = {
  placeId: '2267057',
  name: {en: 'Lisbon', es: 'Lisboa', fr: 'Lisbonne', de: 'Lissabon', it: 'Lisbona', pt: 'Lisboa'},
  terrain: ['coast', 'river', 'hills'],
  houseKits: ['mediterranean'],
  streetLife: ['yellowTram', 'tukTuk', 'ferry', 'sailboat'],
  landmarks: {
    belemTower: {lat: 38.692, lon: -9.216, name: {en: 'Belém Tower', es: 'Torre de Belém', fr: 'Tour de Belém', de: 'Turm von Belém', it: 'Torre di Belém', pt: 'Torre de Belém'}},
    april25Bridge: {
      lat: 38.69,
      lon: -9.177,
      name: {en: '25 de Abril Bridge', es: 'Puente 25 de Abril', fr: 'Pont du 25-Avril', de: 'Brücke des 25. April', it: 'Ponte 25 de Abril', pt: 'Ponte 25 de Abril'},
    },
    ruaAugustaArch: {
      lat: 38.708,
      lon: -9.137,
      name: {en: 'Rua Augusta Arch', es: 'Arco de la Rua Augusta', fr: 'Arc de la Rua Augusta', de: 'Arco da Rua Augusta', it: 'Arco della Rua Augusta', pt: 'Arco da Rua Augusta'},
    },
    jeronimosMonastery: {
      lat: 38.698,
      lon: -9.207,
      name: {
        en: 'Jerónimos Monastery',
        pt: 'Mosteiro dos Jerónimos',
        es: 'Monasterio de los Jerónimos',
        fr: 'Monastère des Hiéronymites',
        de: 'Hieronymitenkloster',
        it: 'Monastero dos Jerónimos',
      },
    },
    saoJorgeCastle: {
      lat: 38.714,
      lon: -9.134,
      name: {
        en: 'São Jorge Castle',
        pt: 'Castelo de São Jorge',
        es: 'Castillo de San Jorge',
        fr: 'Château Saint-Georges',
        de: 'Castelo de São Jorge',
        it: 'Castello di San Giorgio',
      },
    },
    santaJustaLift: {
      lat: 38.712,
      lon: -9.139,
      name: {
        en: 'Santa Justa Lift',
        pt: 'Elevador de Santa Justa',
        es: 'Elevador de Santa Justa',
        de: 'Elevador de Santa Justa',
        it: 'Elevador de Santa Justa',
        fr: 'Ascenseur de Santa Justa',
      },
    },
    discoveriesMonument: {
      lat: 38.694,
      lon: -9.206,
      name: {
        en: 'Monument to the Discoveries',
        pt: 'Padrão dos Descobrimentos',
        de: 'Padrão dos Descobrimentos',
        es: 'Monumento a los Descubrimientos',
        fr: 'Monument aux Découvertes',
        it: 'Monumento alle Scoperte',
      },
    },
  },
  neighborhoods: [
    {name: 'Alfama', lat: 38.712, lon: -9.129, character: 'oldTown'},
    {name: 'Baixa', lat: 38.711, lon: -9.137, character: 'oldTown'},
    {name: 'Bairro Alto', lat: 38.713, lon: -9.145, character: 'nightlife'},
    {name: 'Cais do Sodré', lat: 38.706, lon: -9.145, character: 'nightlife'},
    {name: 'Graça', lat: 38.718, lon: -9.13, character: 'oldTown'},
    {name: 'Príncipe Real', lat: 38.717, lon: -9.15, character: 'leafy'},
    {name: 'Estrela', lat: 38.713, lon: -9.16, character: 'leafy'},
    {name: 'Alcântara', lat: 38.704, lon: -9.177, character: 'waterfront'},
    {name: 'Belém', lat: 38.698, lon: -9.205, character: 'waterfront'},
    {name: 'Parque das Nações', lat: 38.767, lon: -9.096, character: 'towers'},
    {name: 'Amoreiras', lat: 38.724, lon: -9.161, character: 'towers'},
    {name: 'Alvalade', lat: 38.753, lon: -9.144, character: 'leafy'},
  ],
};
