import { resolve } from 'node:path';
import envPaths from 'env-paths';
import * as z from 'zod';

const count = (fallback: number) =>
  z.coerce.number().int().min(1).default(fallback);
const list = z
  .string()
  .transform(text => text.split(',').map(item => item.trim()))
  .default([]);

const variables = z
  .object({
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default(envPaths('daykeep', { suffix: '' }).data),
    ROLE: z.enum(['all', 'api', 'worker']).default('all'),
    SIGNING_SECRET: z.string().min(32).optional(),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
    MAIL_FROM: z.string().default('Daykeep <daykeep@localhost>'),
    S3_BUCKET: z.string().optional(),
    S3_ENDPOINT: z.url({ protocol: /^https?$/ }).optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    QUOTA_MB: count(500),
    QUOTA_PHOTOS: count(2000),
    CODES_PER_CLIENT_PER_HOUR: count(60),
    SCORE_TIMEOUT_SECONDS: z.coerce.number().int().min(1).max(3600).default(60),
    TRUSTED_PROXIES: list,
    CORS_ORIGINS: list,
  })
  .refine(env => env.ROLE === 'all' || env.DATABASE_URL, {
    path: ['ROLE'],
    error: 'Separate api and worker processes need DATABASE_URL',
  })
  .refine(
    env => {
      const required = [
        env.S3_BUCKET,
        env.S3_ACCESS_KEY_ID,
        env.S3_SECRET_ACCESS_KEY,
      ];
      return (
        required.every(Boolean) || ![...required, env.S3_ENDPOINT].some(Boolean)
      );
    },
    {
      path: ['S3_BUCKET'],
      error: 'Set it together with S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY',
    },
  );

export interface S3Settings {
  bucket: string;
  endpoint?: string;
  region: string;
  credentials: { accessKeyId: string; secretAccessKey: string };
}

export type Settings = z.output<typeof variables> & { s3?: S3Settings };

export function readSettings(
  env: Record<string, string | undefined>,
): Settings {
  const given = Object.entries(env).filter(([, value]) => value !== '');
  const result = variables.safeParse(Object.fromEntries(given));
  if (!result.success) {
    const faults = result.error.issues.map(
      issue => `${issue.path.join('.')}: ${issue.message}`,
    );
    throw new Error(faults.join('\n'));
  }
  const { data } = result;
  const s3 = data.S3_BUCKET
    ? {
        bucket: data.S3_BUCKET,
        endpoint: data.S3_ENDPOINT,
        region: data.S3_REGION,
        credentials: {
          accessKeyId: data.S3_ACCESS_KEY_ID!,
          secretAccessKey: data.S3_SECRET_ACCESS_KEY!,
        },
      }
    : undefined;
  return { ...data, DATA_DIR: resolve(data.DATA_DIR), s3 };
}
