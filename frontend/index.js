import { registerRootComponent } from 'expo';
import { createApp } from './src/createApp';
import { deviceServices } from './src/services/deviceServices';
import { createHostedSignIn, handBackSignIn } from './src/services/hostedSignIn';
import { serverAddress } from './src/services/serverAddress';
import { createTransport } from './src/services/transport';

if (!handBackSignIn()) {
  const address = serverAddress();
  registerRootComponent(
    createApp({
      ...deviceServices,
      transport: createTransport(address),
      signIn: createHostedSignIn(address),
    }),
  );
}
