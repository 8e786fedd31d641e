import {createHmac, randomBytes, timingSafeEqual} from 'node:crypto';

import {getUnixTime} from 'date-fns/getUnixTime';
import {eq} from 'drizzle-orm';

import type {SceneFileName} from '@veduta/domain/scene';
import type {SceneKind} from '@veduta/domain/sceneOptions';
import type {Clock} from '@veduta/domain/time';
import type {Database} from '@veduta/server/database/database';
import {getFileKey} from '@veduta/server/files/fileStore';
import {signingKeys} from '@veduta/server/files/tables';

const SIGNING_KEY_NAME = 'fileLinks';
const SECRET_BYTE_COUNT = 32;

/** Signed links let image and video components load a file without an Authorization header. One signature covers a scene's files. */
export interface FileLinks {
  createLinks(scene: {id: string; kind: SceneKind}): Record<SceneFileName, string>;
  /** `expires` is in seconds since the Unix epoch. */
  isValidLink(link: {sceneId: string; expires: number; signature: string}): boolean;
}

export async function loadFileLinkSecret(database: Database): Promise<string> {
  const candidate = {name: SIGNING_KEY_NAME, secret: randomBytes(SECRET_BYTE_COUNT).toString('base64url')};
  await database.insert(signingKeys).values(candidate).onConflictDoNothing();
  const [{secret}] = await database.select().from(signingKeys).where(eq(signingKeys.name, SIGNING_KEY_NAME));
  return secret;
}

export function createFileLinks(secret: string, ttlSeconds: number, clock: Clock): FileLinks {
  function createSignature(sceneId: string, expires: number): string {
    return createHmac('sha256', secret).update(`${sceneId}:${expires}`).digest('base64url');
  }

  return {
    createLinks(scene) {
      const expires = getUnixTime(clock.now()) + ttlSeconds;
      const query = `expires=${expires}&signature=${createSignature(scene.id, expires)}`;
      const createLink = (name: SceneFileName): string => `/files/${getFileKey(scene, name)}?${query}`;
      return {original: createLink('original'), preview: createLink('preview'), thumbnail: createLink('thumbnail')};
    },

    isValidLink({sceneId, expires, signature}) {
      const expected = Buffer.from(createSignature(sceneId, expires));
      const actual = Buffer.from(signature);
      return expires > getUnixTime(clock.now()) && actual.length === expected.length && timingSafeEqual(actual, expected);
    },
  };
}
