import { useKeptRead } from './api';

/** The ward's admitted patients, also offline. */
export const usePatients = () => useKeptRead('patients');
