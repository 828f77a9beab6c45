import { finished } from 'node:stream/promises';
import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { photoFieldsSchema } from '../../../contract/photos';
import { remoteKeyFor } from '../../../contract/remoteKey';
import type { Upload } from '../backend';
import { Refusal } from '../refusals';
import { checkDimensions, checkSignature, SIGNATURE_BYTES } from './checkImage';
import { parseInput } from './parseInput';

const MAX_MEGABYTES = 10;
const MAX_PHOTO_BYTES = MAX_MEGABYTES * 1024 * 1024;
const MAX_FORM_BYTES = MAX_PHOTO_BYTES + 64 * 1024;
const LIMITS = { fileSize: MAX_FORM_BYTES, fieldSize: 256, parts: 8, files: 1 };

interface Form {
  fields: Record<string, unknown>;
  image?: Buffer;
}

const tooLarge = (): Refusal =>
  new Refusal('too_large', `The photo must be at most ${MAX_MEGABYTES} MB.`);

/** What the headers alone can refuse, before any of the body is read. */
export function checkUploadHeaders(request: FastifyRequest): void {
  if (!request.isMultipart()) {
    throw new Refusal(
      'unsupported_type',
      'Send the photo as multipart/form-data.',
    );
  }
  if (Number(request.headers['content-length']) > MAX_FORM_BYTES) {
    throw tooLarge();
  }
}

async function readImage(file: MultipartFile['file']): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of file as AsyncIterable<Buffer>) {
    const signatureWasShort = size < SIGNATURE_BYTES;
    chunks.push(chunk);
    size += chunk.length;
    if (size > MAX_PHOTO_BYTES) throw tooLarge();
    if (signatureWasShort && size >= SIGNATURE_BYTES) {
      checkSignature(Buffer.concat(chunks, SIGNATURE_BYTES));
    }
  }
  const image = Buffer.concat(chunks);
  checkSignature(image);
  return image;
}

async function readForm(request: FastifyRequest): Promise<Form> {
  const form: Form = { fields: {} };
  for await (const part of request.parts({ limits: LIMITS })) {
    if (part.type === 'field') form.fields[part.fieldname] = part.value;
    else if (part.fieldname === 'file') form.image = await readImage(part.file);
    else break;
  }
  return form;
}

/** Rejects if the client leaves, which the form parser does not notice. It never resolves. */
async function rejectIfAborted(request: FastifyRequest): Promise<never> {
  await finished(request.raw);
  return new Promise(() => {});
}

export async function readUpload(request: FastifyRequest): Promise<Upload> {
  const { fields, image } = await Promise.race([
    readForm(request),
    rejectIfAborted(request),
  ]).catch((error: Error) => {
    if (error instanceof Refusal) throw error;
    throw new Refusal(
      'invalid_request',
      `The form cannot be read: ${error.message}`,
    );
  });
  if (!image) {
    throw new Refusal('invalid_request', 'file: Attach the photo as "file".');
  }
  const { attemptId, dayNumber, ...text } = parseInput(
    photoFieldsSchema,
    fields,
  );
  const takenAt = new Date(text.takenAt);
  if (takenAt.getTime() < 0 || takenAt.getUTCFullYear() > 9999) {
    throw new Refusal(
      'invalid_request',
      'takenAt: Use a year from 1970 to 9999.',
    );
  }
  await checkDimensions(image);
  const remoteKey = remoteKeyFor(attemptId, takenAt);
  return { remoteKey, attemptId, dayNumber, takenAt, image };
}
