import type { ZodMiniType } from 'zod/mini';
import { errorReplySchema } from '../../../contract/errors';
import { ApiError, type ApiFailure } from './api';
import type { HttpOutcome, HttpRequest, Transport } from './transport';

const TIMEOUT_MS = 10_000;
export const UNREACHABLE = "Can't reach the server, try again";

export interface Call<Reply> {
  method: HttpRequest['method'];
  /** A pattern such as `/scores/:id`, so that a report of it names no record. */
  route: string;
  id?: string;
  query?: Record<string, string>;
  body?: object;
  reply?: ZodMiniType<Reply>;
  timeoutMs?: number;
  wantsBytes?: boolean;
  /** A refusal that is the user's to mend, and no fault to report. */
  expectedStatus?: number;
}

/** Rejects with an ApiError only. */
export type Caller = <Reply = void>(
  call: Call<Reply>,
  accessToken?: string,
) => Promise<Reply>;

export interface CallerNeeds {
  transport: Transport;
  address(): string;
  reportError(error: Error): void;
}

const FAILURE_BY_STATUS: Record<number, ApiFailure> = {
  404: 'not_found',
  408: 'timeout',
  429: 'rate_limited',
};
const ROUTINE_STATUSES = [401, 404, 409, 410, 429];
/** A proxy's answers while the server behind it is away. */
const AWAY_STATUSES = [502, 503, 504];

function invalidReply(status: number): ApiError {
  return new ApiError(
    'invalid_reply',
    'The server sent a reply that the app cannot read.',
    status,
  );
}

function interpret<Reply>(
  outcome: HttpOutcome,
  schema: ZodMiniType<Reply> | undefined,
): Reply | ApiError {
  if (typeof outcome === 'string') return new ApiError(outcome, UNREACHABLE);
  const { status, body } = outcome;
  if (status < 300) {
    // Without a body to check, 204 tells our server from a Wi-Fi sign-in page.
    if (!schema)
      return status === 204 ? (undefined as Reply) : invalidReply(status);
    return schema.safeParse(body).data ?? invalidReply(status);
  }
  const message = errorReplySchema.safeParse(body).data?.error.message;
  if (status >= 500) {
    const failure = AWAY_STATUSES.includes(status) ? 'unreachable' : 'server';
    return new ApiError(failure, message ?? UNREACHABLE, status);
  }
  // A proxy's own 401 or 404 must not sign anyone out, or pass for a finished delete.
  if (message === undefined && [401, 404].includes(status))
    return new ApiError('server', UNREACHABLE, status);
  return new ApiError(
    FAILURE_BY_STATUS[status] ?? 'refused',
    message ?? `The server refused the request (${status}).`,
    status,
  );
}

export function createCaller({
  transport,
  address,
  reportError,
}: CallerNeeds): Caller {
  const reported = new Set<string>();

  // Once a launch for each kind, or an evening offline would be hundreds of reports.
  function report(call: Call<unknown>, { failure, status }: ApiError): void {
    const routine = [...ROUTINE_STATUSES, call.expectedStatus];
    if (status && routine.includes(status)) return;
    const summary =
      `${call.method} ${call.route} failed: ${failure} ${status ?? ''}`.trim();
    if (reported.has(summary)) return;
    reported.add(summary);
    reportError(Object.assign(new Error(summary), { name: 'FailedCall' }));
  }

  return async (call, accessToken) => {
    const {
      method,
      route,
      id = '',
      query,
      body,
      wantsBytes,
      timeoutMs = TIMEOUT_MS,
    } = call;
    const path = route.replace(/:\w+/, encodeURIComponent(id));
    const url =
      address() + path + (query ? `?${new URLSearchParams(query)}` : '');
    const result = interpret(
      await transport({
        method,
        url,
        body,
        accessToken,
        timeoutMs,
        wantsBytes,
      }),
      call.reply,
    );
    if (!(result instanceof ApiError)) return result;
    report(call, result);
    throw result;
  };
}
