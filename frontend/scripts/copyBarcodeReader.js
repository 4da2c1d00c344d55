// Puts the barcode reader in the current Expo project's public folder. A browser would otherwise fetch it from a CDN.
import { cpSync } from 'node:fs';

cpSync(new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')), 'public/zxing_reader.wasm');
