import {openDiskFileStore} from '@veduta/server/files/diskFileStore';
import type {FileStore} from '@veduta/server/files/fileStore';
import type {Settings} from '@veduta/server/settings';
import {StartupError} from '@veduta/server/startupError';

/** Opens the S3 store if its settings are present, and otherwise the disk store. */
export async function openFileStore(settings: Settings): Promise<FileStore> {
  const {S3_ENDPOINT: endpoint, S3_REGION: region, S3_BUCKET: bucket, S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey} = settings;
  if (endpoint && bucket && accessKeyId && secretAccessKey) {
    // The AWS SDK is large, so it loads only when it is used.
    const {openS3FileStore} = await import('@veduta/server/files/s3FileStore');
    return openS3FileStore({endpoint, region, bucket, credentials: {accessKeyId, secretAccessKey}});
  }
  if (!settings.FILES_DIR) {
    throw new StartupError('FILES_DIR is required without the S3 settings. Set it to a directory outside the release, so that a deploy keeps the scene files.');
  }
  return openDiskFileStore(settings.FILES_DIR);
}
