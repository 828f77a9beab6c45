import type { S3Settings } from '../settings';
import type { FileStore } from './fileStore';

export async function openS3Store(
  settings: S3Settings,
  readTimeoutSeconds: number,
): Promise<FileStore> {
  // Imported here, as the SDK is slow to load and most servers never need it.
  const { S3 } = await import('@aws-sdk/client-s3');
  const { bucket: Bucket, endpoint, region, credentials } = settings;
  const s3 = new S3({
    endpoint,
    region,
    credentials,
    forcePathStyle: endpoint !== undefined,
    // Many S3-compatible stores refuse the SDK's newer default checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { requestTimeout: 60_000, throwOnRequestTimeout: true },
  });
  const locate = (name: string) => ({ Bucket, Key: `photos/${name}` });
  return {
    async write(name, Body) {
      await s3.putObject({ ...locate(name), Body });
    },
    async read(name) {
      // `requestTimeout` ends once the headers arrive; this also covers the body.
      const abortSignal = AbortSignal.timeout(readTimeoutSeconds * 1000);
      const { Body } = await s3.getObject(locate(name), { abortSignal });
      return Body!.transformToByteArray();
    },
    async remove(name) {
      await s3.deleteObject(locate(name));
    },
  };
}
