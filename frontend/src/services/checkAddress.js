const LOOPBACK = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** A release talks TLS only, unless the page and its server are on the very same machine. */
export function checkAddress(address, { origin, release }) {
  if (!address) throw new Error('This build has no server address. Build it with API_URL set.');
  const staysOnMachine = address === origin && LOOPBACK.test(address);
  if (release && !address.startsWith('https://') && !staysOnMachine) {
    throw new Error(`A release build needs an https server address, not ${address}.`);
  }
  return address;
}
