import { once } from 'node:events';
import { request, type ClientRequest, type IncomingMessage } from 'node:http';
import { photoForm, type PhotoFields, type SignedIn } from './apiClient';

const HELD_BACK = 100;

export interface SlowUpload {
  connection: ClientRequest;
  status: Promise<number | undefined>;
  finish(): Promise<number | undefined>;
}

/** Sends an upload with no stated length, all but its last bytes. */
export async function beginUpload(
  user: SignedIn,
  image: Buffer,
  fields?: PhotoFields,
): Promise<SlowUpload> {
  const encoded = new Response(photoForm(image, fields));
  const body = Buffer.from(await encoded.arrayBuffer());
  const connection = request(`${user.target.url}/photos`, {
    method: 'POST',
    agent: false,
    headers: {
      ...user.headers,
      connection: 'keep-alive',
      'content-type': encoded.headers.get('content-type')!,
    },
  });
  const status = once(connection, 'response').then(
    ([response]: IncomingMessage[]) => response!.resume().statusCode,
    () => undefined,
  );
  connection.on('error', () => {}).write(body.subarray(0, -HELD_BACK));
  return {
    connection,
    status,
    finish() {
      connection.end(body.subarray(-HELD_BACK));
      return status;
    },
  };
}
