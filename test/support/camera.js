import { writeFileSync } from 'node:fs';
import sharp from 'sharp';

const [WIDTH, HEIGHT] = [640, 480];
const PIXELS = WIDTH * HEIGHT;

async function pictureOf(barcode) {
  // Imported on demand: it is slow to load, and most test files show no barcode.
  const { default: bwip } = await import('bwip-js');
  const code = Buffer.isBuffer(barcode)
    ? barcode
    : await bwip.toBuffer({ scale: 3, padding: 12, backgroundcolor: 'FFFFFF', ...barcode });
  return sharp(code)
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'white', kernel: 'nearest' })
    .extractChannel(0)
    .raw()
    .toBuffer();
}

/** A one-frame video for Chromium's fake camera, which reads it again and again. */
export function fakeCamera(file) {
  const write = (brightness, flag) =>
    writeFileSync(
      file,
      Buffer.concat([
        Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`),
        brightness,
        Buffer.alloc(PIXELS / 2, 128),
      ]),
      { flag },
    );
  const dark = Buffer.alloc(PIXELS, 50);
  write(dark, 'w');
  return {
    flags: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${file}`],
    /** Holds a barcode (a picture, or bwip-js's `{ bcid, text }`) before the camera, or with none takes it away. */
    show: async (barcode) => write(barcode ? await pictureOf(barcode) : dark, 'r+'),
  };
}
