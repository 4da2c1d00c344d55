import { createApp } from '@twinlatch/frontend/src/createApp';
import { deviceServices } from '@twinlatch/frontend/src/services/deviceServices';
import { memoryStorage } from '@twinlatch/frontend/src/services/memoryStorage';
import { registerRootComponent } from 'expo';
import { createStandIns } from './standIns';

const { transport, signIn } = createStandIns(deviceServices);

// The backend starts afresh with each load, so what the device stores does too.
const stores = { storage: memoryStorage(), secrets: memoryStorage(), pinSecrets: memoryStorage() };

registerRootComponent(createApp({ ...deviceServices, ...stores, transport, signIn }));
