import type {SceneChoices} from '@veduta/domain/sceneRotation';
import {PARIS} from '@veduta/domain/testing/buildScene';

export const PARIS_CHOICES: SceneChoices = {
  placeId: PARIS.id,
  hasWater: true,
  landmarks: [
    {id: 'paris/eiffelTower', name: 'Eiffel Tower'},
    {id: 'paris/notreDame', name: 'Notre-Dame'},
    {id: 'paris/louvre', name: 'Louvre'},
    {id: 'paris/pantheon', name: 'Panthéon'},
  ],
  neighborhood: 'Passy',
  neighborhoods: ['Passy', 'Montmartre'],
};
