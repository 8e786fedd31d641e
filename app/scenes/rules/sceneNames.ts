import {z} from 'zod';

import {placeSchema} from '@veduta/domain/place';
import type {Scene} from '@veduta/domain/scene';

/** The names of the gallery's places and landmarks in `language`, by id. Null marks an id that the server does not know. */
export const sceneNamesSchema = z.object({
  language: z.string().nullable().default(null),
  places: z.record(z.string(), placeSchema.pick({name: true, region: true, countryName: true}).nullish()).default({}),
  landmarks: z.record(z.string(), z.string().nullish()).default({}),
});
export type SceneNames = z.infer<typeof sceneNamesSchema>;

type NamedScene = Pick<Scene, 'place' | 'landmarks' | 'landmarkIds'>;

const joinNames = ({place, landmarks}: NamedScene) => [place.name, place.region, place.countryName, ...landmarks].join('\n');

/** Returns `scene` itself if `names` changes none of its names. */
export function applySceneNames<Item extends NamedScene>(scene: Item, names: SceneNames): Item {
  const renamedScene = {
    ...scene,
    place: {...scene.place, ...names.places[scene.place.id]},
    landmarks: scene.landmarks.map((name, index) => names.landmarks[scene.landmarkIds[index]] ?? name),
  };
  return joinNames(renamedScene) === joinNames(scene) ? scene : renamedScene;
}
