import { render } from '@testing-library/react-native/pure';
import { randomUUID } from 'node:crypto';
import { nodeCipher } from '../../test/support/nodeCipher';
import { createApp } from '../src/createApp';
import { memoryStorage } from '../src/services/memoryStorage';
import { soleInstance } from '../src/services/soleInstance';

const watchNothing = () => ({ remove() {} });

/** Renders the whole app on empty in-memory storage. `services` must include `transport` and `signIn`. */
export function renderApp(services) {
  const App = createApp({
    storage: memoryStorage(),
    secrets: memoryStorage(),
    pinSecrets: memoryStorage(),
    cipher: nodeCipher,
    newId: randomUUID,
    soleInstance,
    watchForeground: watchNothing,
    watchNetwork: watchNothing,
    ...services,
  });
  render(<App />);
}
