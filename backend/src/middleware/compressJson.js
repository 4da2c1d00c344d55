import { constants } from 'node:zlib';
import compression from 'compression';

/** Compresses large JSON responses, such as a ward's stock or a page of the catalog, at a fast setting. */
export const compressJson = compression({
  filter: (_req, res) => String(res.getHeader('Content-Type')).startsWith('application/json'),
  threshold: '32kb',
  level: constants.Z_BEST_SPEED,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
});
