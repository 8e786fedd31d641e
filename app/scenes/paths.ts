import type {FilePath} from '@veduta/app/services/fileStore';
import type {Scene, SceneFileName} from '@veduta/domain/scene';

export const SCENES_DIRECTORY = 'documents/scenes';
export const RECORDS_DIRECTORY = `${SCENES_DIRECTORY}/records`;

export function getFileDirectory(fileName: SceneFileName): FilePath {
  return `${SCENES_DIRECTORY}/${fileName}`;
}

/** Photos and the share sheet take a file's type from its extension. */
export function getFilePath({id, kind}: Pick<Scene, 'id' | 'kind'>, fileName: SceneFileName): FilePath {
  const extension = fileName === 'original' && kind !== 'image' ? 'mp4' : 'jpg';
  return `${getFileDirectory(fileName)}/${id}.${extension}`;
}
