import type {Readable} from 'node:stream';

import type {SceneFileName} from '@veduta/domain/scene';
import type {SceneKind} from '@veduta/domain/sceneOptions';

export const STORED_FILE_NAMES = ['original.jpg', 'original.mp4', 'preview.jpg', 'thumbnail.jpg'] as const;

/** `<scene id>/<file name>`. A scene id is never reused, so the content under a key never changes. */
export type FileKey = `${string}/${(typeof STORED_FILE_NAMES)[number]}`;

/** Inclusive byte offsets. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface FileStore {
  /** Resolves to false while the store is full or unreachable. */
  canWrite(): Promise<boolean>;
  /** Resolves once the content is durable. */
  writeFile(key: FileKey, content: Buffer): Promise<void>;
  /** Returns the size in bytes, or null for a missing file. */
  getFileSize(key: FileKey): Promise<number | null>;
  readFile(key: FileKey, range?: ByteRange): Promise<Readable>;
  /** Lists the first segment of all keys, in batches. */
  listPrefixes(): AsyncIterable<string[]>;
  /** Only the file cleaner calls this. A scene without files is not an error. */
  deleteSceneFiles(sceneIds: string[]): Promise<void>;
}

export function getFileKey(scene: {id: string; kind: SceneKind}, name: SceneFileName): FileKey {
  return name === 'original' && scene.kind !== 'image' ? `${scene.id}/original.mp4` : `${scene.id}/${name}.jpg`;
}

export function getContentType(key: FileKey): string {
  return key.endsWith('.mp4') ? 'video/mp4' : 'image/jpeg';
}
