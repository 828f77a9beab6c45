export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  body?: object;
  accessToken?: string;
  timeoutMs: number;
  wantsBytes?: boolean;
}

export interface HttpReply {
  status: number;
  body: unknown;
}

export type HttpOutcome = HttpReply | 'timeout' | 'unreachable';

/** Never rejects: a library's own errors carry the token and the body. */
export type Transport = (request: HttpRequest) => Promise<HttpOutcome>;
