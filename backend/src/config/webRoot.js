import { fileURLToPath } from 'node:url';

/** Where `npm run build` puts the web app. */
export const WEB_ROOT = fileURLToPath(new URL('../../../frontend/dist', import.meta.url));
