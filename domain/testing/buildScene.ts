import {getTownCrops} from '@veduta/domain/framing';
import type {Place} from '@veduta/domain/place';
import type {Scene} from '@veduta/domain/scene';

export const PARIS: Place = {id: '2988507', name: 'Paris', region: 'Île-de-France', country: 'FR', countryName: 'France', lat: 48.853, lon: 2.349, timezone: 'Europe/Paris'};
export const TOKYO: Place = {id: '1850147', name: 'Tokyo', region: 'Tokyo', country: 'JP', countryName: 'Japan', lat: 35.69, lon: 139.692, timezone: 'Asia/Tokyo'};

const INK = {color: 'white', scrimOpacity: 0.2} as const;

/** A done Standard Miniature image of Paris. */
export function buildScene(overrides: Partial<Scene> = {}): Scene {
  const id = overrides.id ?? crypto.randomUUID();
  return {
    id,
    kind: 'image',
    parentSceneId: null,
    parentCreatedAt: null,
    status: 'done',
    failureReason: null,
    place: PARIS,
    style: 'miniature',
    view: 'town',
    quality: 'standard',
    weather: {temp: 16, conditionCode: 'Clear', phrase: {warmth: 'mild', sky: 'clear', precipitation: 'none', wind: 'calm', time: 'day'}},
    event: null,
    prompt: 'A miniature of Paris',
    landmarks: ['Eiffel Tower'],
    landmarkIds: ['paris/eiffelTower'],
    frameCount: null,
    recap: null,
    isFavorite: false,
    costCredits: 1,
    expectedWaitSeconds: 0,
    createdAt: '2027-04-14T14:00:00+02:00',
    remoteKey: id,
    files: {original: `/files/${id}/original`, preview: `/files/${id}/preview`, thumbnail: `/files/${id}/thumbnail`},
    originalByteCount: 700_000,
    inks: {weather: INK, story: INK, onThisDay: INK, smallWidget: INK},
    crops: getTownCrops('miniature'),
    durationSeconds: null,
    ...overrides,
  };
}

export function buildSceneOn(date: string, overrides: Partial<Scene> = {}) {
  return buildScene({createdAt: `${date}T12:00:00+02:00`, ...overrides});
}
