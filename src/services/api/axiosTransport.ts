import { AxiosError, create, isAxiosError } from 'axios';
import type { Transport } from './transport';

const client = create({
  // Expo's fetch rejects a form part that names a file by its address.
  adapter: 'xhr',
  validateStatus: null,
  transitional: { clarifyTimeoutError: true },
});

export const axiosTransport: Transport = ({
  method,
  url,
  body,
  accessToken,
  timeoutMs,
}) =>
  client
    .request<unknown>({
      method,
      url,
      data: body,
      timeout: timeoutMs,
      headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
    })
    .then(
      ({ status, data }) => ({ status, body: data }),
      (error: unknown) =>
        isAxiosError(error) && error.code === AxiosError.ETIMEDOUT
          ? 'timeout'
          : 'unreachable',
    );
