import { throwIfAborted } from '../../utils/async';

import { createTokenProvider } from './createTokenProvider';
import { createResponseError, SalesApiError } from './SalesApiError';

const REQUEST_TIMEOUT_MS = 45_000;

/** Returns `requestBytes(url, accept)`, which resolves to the body or throws SalesApiError. */
export function createRequester({ credential, fetch, signal }) {
  const tokenProvider = createTokenProvider(credential);

  async function fetchBody(url, headers) {
    throwIfAborted(signal);
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    signal?.addEventListener('abort', abortRequest);
    try {
      const response = await fetch(url, {
        headers,
        credentials: 'omit',
        signal: controller.signal,
      });
      return { response, bytes: new Uint8Array(await response.arrayBuffer()) };
    } catch {
      // expo/fetch throws the same error offline and on abort. Only the signals tell them apart.
      throwIfAborted(signal);
      throw new SalesApiError(controller.signal.aborted ? 'timeout' : 'offline');
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  async function requestOnce(url, accept) {
    const headers = { Accept: accept, Authorization: `Bearer ${await tokenProvider.getToken()}` };
    const { response, bytes } = await fetchBody(url, headers);
    if (!response.ok) throw createResponseError(response, bytes);
    return bytes;
  }

  return async function requestBytes(url, accept) {
    try {
      return await requestOnce(url, accept);
    } catch (error) {
      // Apple occasionally answers a valid token with 401.
      if (error.kind !== 'unauthorized') throw error;
      tokenProvider.discardToken();
      return requestOnce(url, accept);
    }
  };
}
