import {buffer} from 'node:stream/consumers';

import {inArray} from 'drizzle-orm';

import {recapRequestSchema} from '@veduta/domain/sceneRequest';
import type {RecapFrame} from '@veduta/painter/host/painter';
import type {ServerContext} from '@veduta/server/context';
import {getFileKey} from '@veduta/server/files/fileStore';
import {type SceneRow, scenes} from '@veduta/server/scenes/tables';

const recapInputSchema = recapRequestSchema.pick({title: true, frames: true});

/** A frame whose scene was deleted after the request still has its file, but no stored text overlay or crop. */
export async function loadRecapInput({database, fileStore}: ServerContext, recap: SceneRow): Promise<{title: string; frames: RecapFrame[]}> {
  const {title, frames} = recapInputSchema.parse(recap.recap);
  const sceneIds = frames.map(frame => frame.sceneId);
  const images = await database.select({id: scenes.id, inks: scenes.inks, crops: scenes.crops}).from(scenes).where(inArray(scenes.id, sceneIds));
  return {
    title,
    frames: frames.map(({sceneId: id, caption}) => {
      const image = images.find(candidate => candidate.id === id);
      const loadImage = async (): Promise<Buffer> => buffer(await fileStore.readFile(getFileKey({id, kind: 'image'}, 'original')));
      return {caption, textOverlay: image?.inks?.story, thumbnailCrop: image?.crops?.thumbnail, loadImage};
    }),
  };
}
