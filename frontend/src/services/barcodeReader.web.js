import { prepareZXingModule } from 'barcode-detector';

/** Loads the reader from our own server rather than a CDN, and at once: a first scan may be made offline. */
export function prepareBarcodeReader() {
  prepareZXingModule({ overrides: { locateFile: (file) => `/${file}` }, fireImmediately: true }).catch(() =>
    setTimeout(prepareBarcodeReader, 10_000),
  );
}
