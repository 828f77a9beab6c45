import type { Transport } from './transport';

/** Loads axios with the first request. A browser that is offline cannot, and tries again with the next. */
export const deviceTransport: Transport = request =>
  import('./axiosTransport').then(
    ({ axiosTransport }) => axiosTransport(request),
    () => 'unreachable',
  );
