import {z} from 'zod';

import {fileCheckRequestSchema, fileCheckResponseSchema, type Scene, sceneChangesSchema, sceneIdSchema, scenePageSchema, sceneSchema} from '@veduta/domain/scene';
import {favoriteRequestSchema, purgeRequestSchema, sceneRequestSchema} from '@veduta/domain/sceneRequest';
import {getWalletId} from '@veduta/server/devices/deviceStore';
import {runDeviceTransaction} from '@veduta/server/devices/deviceWallet';
import {type Api, noContentSchema} from '@veduta/server/http/api';
import type {ApiContext} from '@veduta/server/http/apiContext';
import {acceptScene} from '@veduta/server/jobs/acceptScene';
import {cancelScene} from '@veduta/server/jobs/cancelScene';
import {deleteScene} from '@veduta/server/scenes/deleteScene';
import {listIntactSceneIds} from '@veduta/server/scenes/fileCheck';
import {purgeWallet} from '@veduta/server/scenes/purgeWallet';
import {changeCursorSchema, listSceneChanges, listScenes, pageCursorSchema} from '@veduta/server/scenes/sceneLists';
import {buildSceneResponse} from '@veduta/server/scenes/sceneResponse';
import {getDeviceScene, type SceneSummary, setFavorite} from '@veduta/server/scenes/sceneStore';

const DEFAULT_PAGE_SIZE = 100;
const MAX_PAGE_SIZE = 500;

const tags = ['scenes'];
const params = z.object({id: sceneIdSchema});
const pageSizeSchema = z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE);

export function registerSceneRoutes(api: Api, context: ApiContext): void {
  const {database, fileLinks} = context;
  const buildResponse = (scene: SceneSummary): Scene => buildSceneResponse(scene, fileLinks);

  api.post(
    '/scenes',
    {
      schema: {
        operationId: 'createScene',
        summary: 'Hold credits and queue an image, video or recap',
        tags,
        body: sceneRequestSchema,
        response: {200: sceneSchema, 201: sceneSchema},
      },
    },
    async (request, reply) => {
      const {scene, isNew} = await acceptScene(context, await getWalletId(database, request.deviceId), request.body);
      return reply.code(isNew ? 201 : 200).send(buildResponse(scene));
    },
  );

  const pageQuerySchema = z.object({cursor: pageCursorSchema.optional(), limit: pageSizeSchema});
  api.get(
    '/scenes',
    {schema: {operationId: 'listScenes', summary: 'List scenes, newest first', tags, querystring: pageQuerySchema, response: {200: scenePageSchema}}},
    async request => {
      const page = await listScenes(database, request.deviceId, request.query);
      return {...page, scenes: page.scenes.map(buildResponse)};
    },
  );

  const changeQuerySchema = z.object({cursor: changeCursorSchema.optional(), limit: pageSizeSchema});
  api.get(
    '/scenes/changes',
    {schema: {operationId: 'listSceneChanges', summary: 'List what changed after a cursor', tags, querystring: changeQuerySchema, response: {200: sceneChangesSchema}}},
    async request => {
      const changes = await listSceneChanges(database, request.deviceId, request.query);
      return {...changes, scenes: changes.scenes.map(buildResponse)};
    },
  );

  api.post(
    '/scenes/file-check',
    {schema: {operationId: 'checkSceneFiles', summary: 'Confirm which originals can be downloaded', tags, body: fileCheckRequestSchema, response: {200: fileCheckResponseSchema}}},
    async request => ({intactIds: await listIntactSceneIds(context, request.deviceId, request.body.sceneIds)}),
  );

  api.get('/scenes/:id', {schema: {operationId: 'getScene', summary: 'Get a scene, with new file links', tags, params, response: {200: sceneSchema}}}, async request =>
    buildResponse(await getDeviceScene(database, request.deviceId, request.params.id)),
  );

  api.post(
    '/scenes/:id/cancel',
    {schema: {operationId: 'cancelScene', summary: 'Refund an open job, or block an unknown id', tags, params, response: {200: sceneSchema, 204: noContentSchema}}},
    async (request, reply) => {
      const isKnownScene = await cancelScene(context, await getWalletId(database, request.deviceId), request.params.id);
      return isKnownScene ? buildResponse(await getDeviceScene(database, request.deviceId, request.params.id)) : reply.code(204).send();
    },
  );

  api.put(
    '/scenes/:id/favorite',
    {schema: {operationId: 'setFavorite', summary: 'Mark or unmark a scene as a favorite', tags, params, body: favoriteRequestSchema, response: {204: noContentSchema}}},
    async (request, reply) => {
      await runDeviceTransaction(context, request.deviceId, wallet => setFavorite(wallet, request.params.id, request.body.isFavorite));
      return reply.code(204).send();
    },
  );

  api.delete(
    '/scenes/:id',
    {schema: {operationId: 'deleteScene', summary: 'Delete a scene and its files', tags, params, response: {204: noContentSchema}}},
    async (request, reply) => {
      await deleteScene(context, await getWalletId(database, request.deviceId), request.params.id);
      return reply.code(204).send();
    },
  );

  api.post(
    '/purge',
    {schema: {operationId: 'purgeWallet', summary: "Delete all of the wallet's data except its credits", tags, body: purgeRequestSchema, response: {204: noContentSchema}}},
    async (request, reply) => {
      await purgeWallet(context, request.deviceId, request.body);
      return reply.code(204).send();
    },
  );
}
