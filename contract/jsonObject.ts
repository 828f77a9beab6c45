import * as z from 'zod/mini';

export type JsonObject = Record<string, unknown>;

/** An object that the server keeps for the phone without looking inside it. */
export const jsonObjectSchema = z.custom<JsonObject>(
  value => typeof value === 'object' && value !== null && !Array.isArray(value),
  'Send a JSON object.',
);
