import { badField, Refusal } from '@twinlatch/rules';
import multer from 'multer';

const MEGABYTE = 1024 * 1024;

/** Reads a multipart form with one `file` of at most `megabytes` into memory. For a route's `before`. */
export function singleFile(megabytes) {
  const limits = { fileSize: megabytes * MEGABYTE, files: 1, fields: 20, fieldSize: 256 * 1024 };
  const read = multer({ limits }).single('file');
  return (req, res, next) =>
    read(req, res, (error) => {
      if (error?.code === 'LIMIT_FILE_SIZE') {
        next(new Refusal('file_too_large', `That file is larger than ${megabytes} MB.`, { status: 413 }));
      } else if (error) {
        next(
          new Refusal('invalid_input', `The upload could not be read: ${error.message}.`, { status: 400 }),
        );
      } else {
        next(
          req.file ? undefined : badField('file', 'invalid_input', 'Choose a file to send.', { status: 400 }),
        );
      }
    });
}
