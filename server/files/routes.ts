import parseRange from 'range-parser';
import {z} from 'zod';

import {ApiError} from '@veduta/domain/apiError';
import {type ByteRange, type FileKey, getContentType, STORED_FILE_NAMES} from '@veduta/server/files/fileStore';
import type {Api} from '@veduta/server/http/api';
import type {ApiContext} from '@veduta/server/http/apiContext';

const UNSATISFIABLE_RESULT = -1;

/** Returns undefined for the whole file. HTTP lets a server ignore a malformed header or one with several ranges. */
function parseByteRange(rangeHeader: string | undefined, fileSize: number): ByteRange | 'unsatisfiable' | undefined {
  if (!rangeHeader?.startsWith('bytes=')) {
    return undefined;
  }
  const ranges = parseRange(fileSize, rangeHeader, {combine: true});
  if (ranges === UNSATISFIABLE_RESULT) {
    // range-parser also rejects a suffix longer than the file, which HTTP defines as the whole file.
    return rangeHeader.startsWith('bytes=-') ? undefined : 'unsatisfiable';
  }
  return Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
}

export function registerFileRoutes(api: Api, {fileLinks, fileStore, settings}: ApiContext): void {
  api.route({
    // Fastify's automatic HEAD route would read the whole file.
    method: ['GET', 'HEAD'],
    url: '/files/:sceneId/:fileName',
    config: {isPublic: true},
    schema: {
      summary: 'Download a file, or one byte range of it, through a signed link from a scene',
      tags: ['files'],
      params: z.object({sceneId: z.uuid(), fileName: z.enum(STORED_FILE_NAMES)}),
      querystring: z.object({expires: z.coerce.number().int(), signature: z.string()}),
    },
    handler: async (request, reply) => {
      const {sceneId, fileName} = request.params;
      if (!fileLinks.isValidLink({sceneId, ...request.query})) {
        throw new ApiError('invalid_link', 'The link has expired or its signature is wrong. GET /scenes/:id returns new links.');
      }
      const key: FileKey = `${sceneId}/${fileName}`;
      const fileSize = await fileStore.getFileSize(key);
      if (fileSize === null) {
        throw new ApiError('not_found', `The file ${key} does not exist.`);
      }
      const range = parseByteRange(request.headers.range, fileSize);
      if (range === 'unsatisfiable') {
        reply.header('content-range', `bytes */${fileSize}`);
        throw new ApiError('range_not_satisfiable', `The Range header lies outside the file's ${fileSize} bytes.`);
      }

      const content = request.method === 'HEAD' ? undefined : await fileStore.readFile(key, range);
      // A stalled download would otherwise hold its file open and delay a shutdown.
      reply.raw.setTimeout(settings.DOWNLOAD_TIMEOUT_SECONDS * 1000);
      if (range) {
        reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${fileSize}`);
      }
      return reply
        .type(getContentType(key))
        .header('content-length', range ? range.end - range.start + 1 : fileSize)
        .header('accept-ranges', 'bytes')
        .send(content);
    },
  });
}
