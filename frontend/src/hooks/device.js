import { createContext, useContext } from 'react';

export const DeviceContext = createContext(null);

/** The data layer from `createDevice`. It is for the other hooks: screens use those. */
export const useDevice = () => useContext(DeviceContext);
