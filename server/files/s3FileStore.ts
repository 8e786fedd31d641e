import type {Readable} from 'node:stream';

import {NotFound, paginateListObjectsV2, S3} from '@aws-sdk/client-s3';

import {type FileStore, getContentType, STORED_FILE_NAMES} from '@veduta/server/files/fileStore';
import {StartupError} from '@veduta/server/startupError';

const CONNECTION_TIMEOUT_MS = 5000;
const SOCKET_TIMEOUT_MS = 60_000;
/** Each download in progress holds one socket. */
const MAX_SOCKETS = 1000;

export interface S3Options {
  endpoint: string;
  region: string;
  bucket: string;
  credentials: {accessKeyId: string; secretAccessKey: string};
}

export function createS3Client({endpoint, region, credentials}: S3Options): S3 {
  const agent = {keepAlive: true, maxSockets: MAX_SOCKETS};
  return new S3({
    endpoint,
    region,
    credentials,
    // Self-hosted stores have no DNS name per bucket, and many lack the SDK's optional checksums.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {connectionTimeout: CONNECTION_TIMEOUT_MS, socketTimeout: SOCKET_TIMEOUT_MS, httpAgent: agent, httpsAgent: agent},
  });
}

export async function openS3FileStore(options: S3Options): Promise<FileStore> {
  const {endpoint, bucket} = options;
  const client = createS3Client(options);
  try {
    await client.headBucket({Bucket: bucket});
  } catch (error) {
    throw new StartupError(`Cannot open the bucket "${bucket}" at ${endpoint}. Create it, or check S3_ENDPOINT, S3_BUCKET and the access key.`, {cause: error});
  }

  return {
    async canWrite() {
      const response = await client.headBucket({Bucket: bucket}, {abortSignal: AbortSignal.timeout(CONNECTION_TIMEOUT_MS)}).catch(() => null);
      return response !== null;
    },

    async writeFile(key, content) {
      await client.putObject({Bucket: bucket, Key: key, Body: content, ContentType: getContentType(key)});
    },

    async getFileSize(key) {
      try {
        return (await client.headObject({Bucket: bucket, Key: key})).ContentLength ?? null;
      } catch (error) {
        if (error instanceof NotFound) {
          return null;
        }
        throw error;
      }
    },

    async readFile(key, range) {
      const response = await client.getObject({Bucket: bucket, Key: key, Range: range && `bytes=${range.start}-${range.end}`});
      return response.Body as Readable;
    },

    async *listPrefixes() {
      for await (const page of paginateListObjectsV2({client}, {Bucket: bucket})) {
        const prefixes = (page.Contents ?? []).map(({Key: key = ''}) => key.split('/')[0]);
        yield [...new Set(prefixes)];
      }
    },

    async deleteSceneFiles(sceneIds) {
      // DeleteObjects would need fewer requests, but the SDK signs it with a CRC32 checksum that some stores refuse.
      for (const sceneId of sceneIds) {
        await Promise.all(STORED_FILE_NAMES.map(name => client.deleteObject({Bucket: bucket, Key: `${sceneId}/${name}`})));
      }
    },
  };
}
