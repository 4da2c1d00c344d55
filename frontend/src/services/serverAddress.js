import Constants from 'expo-constants';
import { pageOrigin } from './appAddress';
import { checkAddress } from './checkAddress';

export function serverAddress() {
  const origin = pageOrigin();
  const { apiUrl, webApiUrl } = Constants.expoConfig?.extra ?? {};
  const configured = ((origin && webApiUrl) || apiUrl)?.replace(/\/+$/, '');
  return checkAddress(configured || origin, { origin, release: !__DEV__ });
}
