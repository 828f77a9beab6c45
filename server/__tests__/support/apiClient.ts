import { randomUUID } from 'node:crypto';
import { verifyReplySchema, type VerifyReply } from '../../../contract/auth';
import {
  baselineReplySchema,
  type BaselineReply,
  type BaselineRequest,
} from '../../../contract/baselines';
import { photoReplySchema } from '../../../contract/photos';
import {
  scoreReplySchema,
  type ScoreReply,
  type ScoreRequest,
} from '../../../contract/scores';
import { eventually } from './eventually';
import { scriptedPhoto, type PhotoScript } from './photoFiles';

/** A real server or the stand-in. */
export interface Target {
  readonly url: string;
  codeSentBy(email: string, ask: () => Promise<unknown>): Promise<string>;
}

export interface Reply {
  status: number;
  headers: Headers;
  body: Record<string, unknown>;
}

export type PhotoFields = Partial<
  Record<'attemptId' | 'dayNumber' | 'takenAt', string>
>;

let latestPhotoTime = Date.UTC(2027, 0, 1);

export const newEmail = (): string => `${randomUUID()}@example.com`;

export function photoForm(image: Buffer, fields: PhotoFields = {}): FormData {
  const takenAt = new Date((latestPhotoTime += 1000)).toISOString();
  const values = { attemptId: 'attempt', dayNumber: '1', takenAt, ...fields };
  const form = new FormData();
  for (const [name, value] of Object.entries(values)) form.append(name, value);
  form.append(
    'file',
    new Blob([new Uint8Array(image)], { type: 'image/jpeg' }),
    'photo.jpg',
  );
  return form;
}

export class ApiClient {
  constructor(
    readonly target: Target,
    readonly headers: Record<string, string> = {},
  ) {}

  /** Sends a plain object as JSON, and a string or a form as it is. */
  async call(route: string, body?: object | string): Promise<Reply> {
    const [method, path] = route.split(' ');
    const isJson = typeof body === 'object' && !(body instanceof FormData);
    const response = await fetch(this.target.url + path, {
      method,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...this.headers,
      },
      body: isJson
        ? JSON.stringify(body)
        : (body as FormData | string | undefined),
    });
    const text = await response.text();
    const { status, headers } = response;
    return { status, headers, body: text ? JSON.parse(text) : {} };
  }

  /** The body of a call that must succeed. */
  async ok(route: string, body?: object): Promise<Reply['body']> {
    const reply = await this.call(route, body);
    if (reply.status < 300) return reply.body;
    throw new Error(`${route}: ${reply.status} ${JSON.stringify(reply.body)}`);
  }

  askForCode(email: string): Promise<string> {
    return this.target.codeSentBy(email, () =>
      this.ok('POST /auth/code', { email }),
    );
  }
}

export const bearer = (token: unknown): Record<string, string> => ({
  authorization: `Bearer ${token}`,
});

export class SignedIn extends ApiClient {
  constructor(
    target: Target,
    readonly session: VerifyReply,
  ) {
    super(target, bearer(session.accessToken));
  }

  /** Resolves to the photo's key. */
  async upload(
    photo: Buffer | PhotoScript = {},
    fields?: PhotoFields,
  ): Promise<string> {
    const image = Buffer.isBuffer(photo) ? photo : await scriptedPhoto(photo);
    const reply = await this.ok('POST /photos', photoForm(image, fields));
    return photoReplySchema.parse(reply).remoteKey;
  }

  async uploadPair(
    baseline?: Buffer | PhotoScript,
    compared?: Buffer | PhotoScript,
    attemptId = 'attempt',
  ): Promise<ScoreRequest> {
    return {
      attemptId,
      dayNumber: 5,
      baselineKey: await this.upload(baseline, { attemptId }),
      comparedKey: await this.upload(compared, { attemptId, dayNumber: '5' }),
    };
  }

  download(remoteKey: string): Promise<Response> {
    return fetch(`${this.target.url}/photos/${remoteKey}`, {
      headers: this.headers,
    });
  }

  /** Asks until the check has ended. */
  checkBaseline(request: BaselineRequest): Promise<BaselineReply> {
    return eventually(async () => {
      const reply = baselineReplySchema.parse(
        await this.ok('POST /baselines', request),
      );
      return reply.state === 'queued' ? undefined : reply;
    });
  }

  async askForScore(request: ScoreRequest): Promise<ScoreReply> {
    return scoreReplySchema.parse(await this.ok('POST /scores', request));
  }

  finished(id: string): Promise<ScoreReply> {
    return eventually(async () => {
      const score = scoreReplySchema.parse(await this.ok(`GET /scores/${id}`));
      return score.state === 'queued' ? undefined : score;
    });
  }

  async score(request: ScoreRequest): Promise<ScoreReply> {
    return this.finished((await this.askForScore(request)).id);
  }
}

export async function signIn(
  target: Target,
  email = newEmail(),
): Promise<SignedIn> {
  const guest = new ApiClient(target);
  const code = await guest.askForCode(email);
  const reply = await guest.ok('POST /auth/verify', { email, code });
  return new SignedIn(target, verifyReplySchema.parse(reply));
}
