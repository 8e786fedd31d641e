import {expect, it} from 'vitest';

import {buildPrompt} from '@veduta/server/scenes/prompt';

it('combines the style, neighborhood, landmarks and weather', () => {
  const phrase = {warmth: 'cold', sky: 'overcast', precipitation: 'rain', wind: 'gale', time: 'night'} as const;
  expect(buildPrompt({style: 'watercolor', placeName: 'Paris', neighborhood: 'Montmartre', landmarks: ['Eiffel Tower', 'Louvre', 'Notre-Dame'], phrase})).toBe(
    'A watercolor of Montmartre in Paris at night, with Eiffel Tower, Louvre and Notre-Dame. It is cold and overcast, with rain and a gale.',
  );
});

it('omits what a scene does not have', () => {
  const phrase = {warmth: 'warm', sky: 'clear', precipitation: 'none', wind: 'calm', time: 'golden'} as const;
  expect(buildPrompt({style: 'pixel', placeName: 'Albi', neighborhood: null, landmarks: [], phrase})).toBe('Pixel art of Albi at golden hour. It is warm and clear.');
});
