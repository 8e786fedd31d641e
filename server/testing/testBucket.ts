import {randomUUID} from 'node:crypto';

import {createS3Client} from '@veduta/server/files/s3FileStore';

/** The address of an S3-compatible server, with its access key: `http://KEY_ID:SECRET@127.0.0.1:8333`. */
export const TEST_S3_URL = process.env.TEST_S3_URL;

/** Creates an empty bucket, and returns the settings that select it. */
export async function createTestBucket(serverUrl: string) {
  const {origin: endpoint, username: accessKeyId, password: secretAccessKey} = new URL(serverUrl);
  const bucket = `veduta-${randomUUID()}`;
  const options = {endpoint, bucket, region: 'us-east-1', credentials: {accessKeyId, secretAccessKey}};
  const client = createS3Client(options);
  await client.createBucket({Bucket: bucket});

  async function listKeys() {
    const {Contents: objects = []} = await client.listObjectsV2({Bucket: bucket});
    return objects.map(object => object.Key);
  }

  return {
    settings: {S3_ENDPOINT: endpoint, S3_BUCKET: bucket, S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey},
    listKeys,
    async deleteBucket() {
      for (const key of await listKeys()) {
        await client.deleteObject({Bucket: bucket, Key: key});
      }
      await client.deleteBucket({Bucket: bucket});
    },
  };
}
