const KEEP_MS = 5 * 60_000;

function addressOf({ bytes, type }) {
  const address = URL.createObjectURL(new Blob([bytes], { type }));
  setTimeout(() => URL.revokeObjectURL(address), KEEP_MS);
  return address;
}

/** Saves a file (`{ bytes, filename, type }`) as a download. */
export async function shareFile(file) {
  Object.assign(document.createElement('a'), { href: addressOf(file), download: file.filename }).click();
}

export async function printPdf(file) {
  // Phone browsers cannot show a PDF in a frame. They open the download, and print from there.
  if (!navigator.pdfViewerEnabled) return shareFile(file);
  const frame = Object.assign(document.createElement('iframe'), { src: addressOf(file), hidden: true });
  frame.addEventListener('load', () => frame.contentWindow.print());
  setTimeout(() => frame.remove(), KEEP_MS);
  return document.body.append(frame);
}
