/** A file to answer with. `content` is a Buffer, a stream, or an (async) iterable of chunks. */
export class Download {
  constructor(filename, content, { inline = false } = {}) {
    // A slash, as in "10 mg/mL", would be read as a folder.
    this.filename = filename.replace(/[\\/:*?"<>|]+/g, '-');
    this.content = content;
    this.inline = inline;
  }
}
