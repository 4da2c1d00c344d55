import { SECOND } from '@twinlatch/rules';
import { useRead, useWrite } from './api';
import { useRecentEntries } from './entries';
import { useInFront } from './navigation';
import { useWard } from './session';
import { HOME_POLL_MS } from './witnessing';

/** What waits on the ward. It is polled only while the screen that asks is in front. */
export const useHome = () =>
  useRead(`/wards/${useWard().id}/home`, undefined, {
    enabled: useInFront(),
    refetchInterval: HOME_POLL_MS,
    staleTime: 0,
  });

export const useLatestEntries = () =>
  useRecentEntries({}, { enabled: useInFront(), refetchInterval: 30 * SECOND });

export const useDismissNotice = () => useWrite((api, id) => api.post(`/me/notices/${id}/dismiss`));
