import Constants from 'expo-constants';
import { pageOrigin } from './appAddress';

const LOOPBACK = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** A release talks TLS only, unless the page and its server are on the very same machine. */
export function checkAddress(address, { origin, release }) {
  if (!address) throw new Error('This build has no server address. Set extra.apiUrl in the app config.');
  const staysOnMachine = address === origin && LOOPBACK.test(address);
  if (release && !address.startsWith('https://') && !staysOnMachine) {
    throw new Error(`A release build needs an https server address, not ${address}.`);
  }
  return address;
}

export function serverAddress() {
  const origin = pageOrigin();
  const { apiUrl, webApiUrl } = Constants.expoConfig?.extra ?? {};
  const configured = ((origin && webApiUrl) || apiUrl)?.replace(/\/+$/, '');
  return checkAddress(configured || origin, { origin, release: !__DEV__ });
}
