import { useRead, useWrite } from './api';
import { useWard } from './session';

export const useInsights = () => useRead(`/wards/${useWard().id}/insights`);

export const useSetLevels = () => useWrite((api, { id, levels }) => api.patch(`/compartments/${id}`, levels));
