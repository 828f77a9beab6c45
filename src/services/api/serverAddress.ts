import { ApiError } from './api';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

function parse(address: string): URL | undefined {
  try {
    return new URL(address);
  } catch {
    return undefined;
  }
}

/** The address that paths are added to. Throws where nothing may be sent there. */
export function checkedServerAddress(
  address: string | undefined,
  isRelease: boolean,
): string {
  const url = parse(address?.trim() ?? '');
  if (!url || !['http:', 'https:'].includes(url.protocol)) {
    throw new ApiError(
      'unreachable',
      'This build has no server address. Set EXPO_PUBLIC_API_URL.',
    );
  }
  if (isRelease && url.protocol === 'http:' && !LOOPBACK.test(url.hostname)) {
    throw new ApiError(
      'unreachable',
      'Daykeep only talks to its server over https.',
    );
  }
  return url.origin + url.pathname.replace(/\/+$/, '');
}
