// Adds the service worker to a finished web export. The dev server has none, so it never shows stale code.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const REGISTER =
  "addEventListener('load', () => navigator.serviceWorker?.register('/service-worker.js').catch(console.warn));\n";
// react-native-paper always exports this 1.3 MB icon font. The app never loads it.
const UNUSED_FONT = /MaterialCommunityIcons/;

writeFileSync('dist/offline.js', REGISTER);
const page = readFileSync('dist/index.html', 'utf8');
writeFileSync('dist/index.html', page.replace('</body>', '<script src="/offline.js" async></script></body>'));

const files = readdirSync('dist', { recursive: true })
  .filter((path) => /\.(html|js|css|wasm|ttf|png|ico)$/.test(path) && !UNUSED_FONT.test(path))
  .map((path) => `/${path.replaceAll('\\', '/')}`)
  .sort();
const hash = files.reduce((sum, file) => sum.update(readFileSync(`dist${file}`)), createHash('sha256'));
const shell = JSON.stringify({ version: hash.digest('hex'), files });
const worker = readFileSync(new URL('serviceWorker.js', import.meta.url), 'utf8');
writeFileSync('dist/service-worker.js', `const SHELL = ${shell};\n${worker}`);
