import { ignore } from '../services/pacing';
import { useRead, useWrite } from './api';
import { useSessionActions } from './session';

/** Every ward of the hospital, also those that the user is not on. */
export const useAllWards = () => useRead('/wards', { all: 'true' });

/** Changes the ward with this id, or with none makes one, which becomes the active ward. */
export function useSaveWard(id, options) {
  const { refreshUser, chooseWard } = useSessionActions();
  return useWrite(async (api, body) => {
    const ward = await (id ? api.patch(`/wards/${id}`, body) : api.post('/wards', body));
    // The ward is saved whether or not the profile can be read again.
    await refreshUser().catch(ignore);
    if (!id) await chooseWard(ward.id);
    return ward;
  }, options);
}
