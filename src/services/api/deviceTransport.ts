import axios, { AxiosError, isAxiosError, type AxiosResponse } from 'axios';
import { Platform } from 'react-native';
import * as z from 'zod/mini';
import { parseJson } from '../parseJson';
import { checkedServerAddress } from './serverAddress';
import type { Transport } from './transport';

// A call that asks for a picture gets a refusal as bytes too.
function bodyOf({ data, headers }: AxiosResponse<unknown>): unknown {
  const isPicture = String(headers['content-type']).startsWith('image/');
  return data instanceof ArrayBuffer && !isPicture
    ? parseJson(new TextDecoder().decode(data), z.unknown())
    : data;
}

/** axios is in the first script, so that no call waits for code before its time limit starts. */
export const deviceTransport: Transport = ({
  method,
  url,
  body,
  accessToken,
  timeoutMs,
  wantsBytes,
}) =>
  axios
    .request<unknown>({
      method,
      url,
      data: body,
      timeout: timeoutMs,
      responseType: wantsBytes ? 'arraybuffer' : undefined,
      headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
      // Expo's fetch rejects a form part that names a file by its address.
      adapter: 'xhr',
      validateStatus: null,
      transitional: { clarifyTimeoutError: true },
    })
    .then(
      reply => ({ status: reply.status, body: bodyOf(reply) }),
      (error: unknown) =>
        isAxiosError(error) && error.code === AxiosError.ETIMEDOUT
          ? 'timeout'
          : 'unreachable',
    );

/** The web build is served by its own server, unless it was built for another. */
export function deviceServerAddress(): string {
  const ownOrigin = Platform.OS === 'web' ? window.location.origin : undefined;
  return checkedServerAddress(
    process.env.EXPO_PUBLIC_API_URL || ownOrigin,
    !__DEV__,
  );
}
