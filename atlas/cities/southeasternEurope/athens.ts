import type {CityDefinition} from '@veduta/atlas/listedCity';

export const athens: CityDefinition = {
  placeId: '264371',
  name: {en: 'Athens', es: 'Atenas', fr: 'Athènes', de: 'Athen', it: 'Atene', pt: 'Atenas'},
  terrain: ['hills'],
  houseKits: ['athenian'],
  streetLife: ['yellowTaxi', 'scooter'],
  landmarks: {
    acropolis: {lat: 37.972, lon: 23.726, name: {en: 'Acropolis', es: 'Acrópolis', fr: 'Acropole', de: 'Akropolis', it: 'Acropoli', pt: 'Acrópole'}},
    lycabettus: {lat: 37.982, lon: 23.743, name: {en: 'Mount Lycabettus', es: 'Monte Licabeto', fr: 'Lycabette', de: 'Lykabettus', it: 'Licabetto', pt: 'Monte Licabeto'}},
    panathenaicStadium: {
      lat: 37.968,
      lon: 23.741,
      name: {en: 'Panathenaic Stadium', es: 'Estadio Panatenaico', fr: 'Stade panathénaïque', de: 'Panathenäisches Stadion', it: 'Stadio Panatenaico', pt: 'Estádio Panatenaico'},
    },
    templeOfZeus: {
      lat: 37.969,
      lon: 23.733,
      name: {en: 'Temple of Olympian Zeus', es: 'Templo de Zeus Olímpico', pt: 'Templo de Zeus Olímpico', fr: 'Olympiéion', de: 'Olympieion', it: 'Tempio di Zeus Olimpio'},
    },
    parliament: {
      lat: 37.975,
      lon: 23.737,
      name: {en: 'Hellenic Parliament', es: 'Parlamento Helénico', fr: 'Parlement grec', de: 'Griechisches Parlament', it: 'Parlamento ellenico', pt: 'Parlamento Helênico'},
    },
    academy: {
      lat: 37.98,
      lon: 23.734,
      name: {en: 'Academy of Athens', es: 'Academia de Atenas', pt: 'Academia de Atenas', fr: 'Académie d’Athènes', de: 'Akademie von Athen', it: 'Accademia di Atene'},
    },
  },
  neighborhoods: [
    {name: 'Syntagma', lat: 37.976, lon: 23.735, character: 'oldTown'},
    {name: 'Plaka', lat: 37.972, lon: 23.73, character: 'oldTown'},
    {name: 'Monastiraki', lat: 37.976, lon: 23.725, character: 'oldTown'},
    {name: 'Psyrri', lat: 37.979, lon: 23.723, character: 'nightlife'},
    {name: 'Kolonaki', lat: 37.978, lon: 23.743, character: 'leafy'},
    {name: 'Exarcheia', lat: 37.987, lon: 23.735, character: 'nightlife'},
    {name: 'Koukaki', lat: 37.964, lon: 23.723, character: 'leafy'},
    {name: 'Thiseio', lat: 37.975, lon: 23.718, character: 'oldTown'},
    {name: 'Gazi', lat: 37.978, lon: 23.712, character: 'nightlife'},
    {name: 'Pangrati', lat: 37.968, lon: 23.746, character: 'leafy'},
    {name: 'Petralona', lat: 37.968, lon: 23.711, character: 'leafy'},
    {name: 'Kypseli', lat: 38.002, lon: 23.739, character: 'oldTown'},
    {name: 'Ampelokipoi', lat: 37.987, lon: 23.762, character: 'towers'},
  ],
};
