import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { DeviceContext } from './hooks/device';
import { Shell } from './navigation/Shell';
import { enableCaptureProtection } from './services/captureProtection';
import { createDevice } from './store/device';

/** The root component, from what an entry point hands in: `deviceServices`, a `transport` and a `signIn`. */
export function createApp(services) {
  return function App() {
    const [device] = useState(() => createDevice(services));
    useEffect(() => {
      device.start();
      return device.stop;
    }, [device]);
    useEffect(enableCaptureProtection, []);

    return (
      <DeviceContext value={device}>
        <QueryClientProvider client={device.reads.client}>
          <Shell />
        </QueryClientProvider>
      </DeviceContext>
    );
  };
}
