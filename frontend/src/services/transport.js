import { SECOND } from '@twinlatch/rules';
import axios from 'axios';
import { Unreachable } from './errors';

const TIMEOUT_MS = 15 * SECOND;

/** Carries one request to `address`. Gives `{ status, headers, body }` whoever answered, or throws Unreachable. */
export function createTransport(address) {
  const http = axios.create({ baseURL: address, allowAbsoluteUrls: false, validateStatus: null });

  return async ({ method, path, params, body, token, binary, onProgress, timeout = TIMEOUT_MS }) => {
    // iOS restarts its own timeout whenever a byte arrives, so the limit is kept here.
    const limit = new AbortController();
    const timer = setTimeout(() => limit.abort(), timeout);
    try {
      const { status, headers, data } = await http.request({
        method,
        url: path,
        params,
        data: body,
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          // Without this, axios labels a phone's form as URL-encoded, which Android refuses to send.
          ...(body instanceof FormData && { 'Content-Type': 'multipart/form-data' }),
        },
        responseType: binary ? 'arraybuffer' : undefined,
        signal: limit.signal,
        onUploadProgress: onProgress && (({ progress }) => onProgress(progress ?? 0)),
      });
      return { status, headers: headers.toJSON(), body: binary ? new Uint8Array(data) : data };
    } catch (error) {
      if (!axios.isAxiosError(error)) throw error;
      throw new Unreachable(limit.signal.aborted ? 'timeout' : 'offline');
    } finally {
      clearTimeout(timer);
    }
  };
}
