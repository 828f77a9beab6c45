import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type {
  ConnectionError,
  FastifyError,
  FastifyReply,
  FastifyRequest,
} from 'fastify';
import type { ErrorReply } from '../../../contract/errors';
import { logFault } from '../faultLog';
import { Refusal } from '../refusals';

function bodyOf({ code, message }: Refusal): ErrorReply {
  return { error: { code, message } };
}

function asRefusal(error: FastifyError | Refusal, route: string): Refusal {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) return new Refusal('too_large');
  if (status === 415) return new Refusal('unsupported_type');
  if (status < 500) return new Refusal('invalid_request', error.message);
  logFault(route, error);
  return new Refusal('server_error');
}

export function replyWithError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const route = `${request.method} ${request.routeOptions.url ?? ''}`;
  const refusal = asRefusal(error, route);
  // Discard the rest of the body: a client that is still sending would
  // otherwise see a broken connection in place of this reply.
  request.raw.unpipe().resume();
  reply.removeHeader('connection');
  if (refusal.retryAfterSeconds) {
    reply.header('retry-after', refusal.retryAfterSeconds);
  }
  reply
    .status(refusal.status)
    .header('cache-control', 'no-store')
    .send(bodyOf(refusal));
}

/** For what Node refuses before there is a request to route. */
export function replyToBrokenRequest(
  error: ConnectionError,
  socket: Socket,
): void {
  const refusal =
    error.code === 'ERR_HTTP_REQUEST_TIMEOUT'
      ? new Refusal('request_timeout')
      : new Refusal('invalid_request', `Malformed HTTP (${error.code}).`);
  const body = JSON.stringify(bodyOf(refusal));
  if (socket.writable) {
    socket.write(
      [
        `HTTP/1.1 ${refusal.status} ${STATUS_CODES[refusal.status]}`,
        'Content-Type: application/json',
        `Content-Length: ${Buffer.byteLength(body)}`,
        'Connection: close',
        '',
        body,
      ].join('\r\n'),
    );
  }
  socket.destroy();
}
