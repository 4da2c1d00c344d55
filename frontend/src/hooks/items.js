import { useKeptRead } from './api';

/** Every item, also offline. It is read again after a write to /items or /imports, or after 15 minutes. */
export const useCatalog = () => useKeptRead('catalog');
