import { SECOND } from '@twinlatch/rules';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useRead, useWrite } from './api';
import { useInFront } from './navigation';
import { useWard } from './session';
import { HOME_POLL_MS } from './witnessing';

const MIN_REFETCH_INTERVAL_MS = 10 * SECOND;

const selectStockRevision = (home) => home.stock_revision;

/** What waits on the ward. It is polled only while the screen that asks is in front. */
export const useHome = (options) =>
  useRead(`/wards/${useWard().id}/home`, undefined, {
    enabled: useInFront(),
    refetchInterval: HOME_POLL_MS,
    staleTime: 0,
    ...options,
  });

/** Refetches `query` when the ward's stock revision changes while the screen is in front, at most every 10 s. */
export function useRefetchOnStockChange(query) {
  const inFront = useInFront();
  const revision = useHome({ select: selectStockRevision }).data;
  const previousRevision = useRef(revision);
  const scheduleRefetch = useEffectEvent(() => {
    const delay = query.dataUpdatedAt + MIN_REFETCH_INTERVAL_MS - Date.now();
    return setTimeout(() => query.refetch({ cancelRefetch: false }), Math.max(delay, 0));
  });

  useEffect(() => {
    const hasChanged = previousRevision.current !== undefined && previousRevision.current !== revision;
    previousRevision.current = revision;
    if (!hasChanged || !inFront) return undefined;
    const timer = scheduleRefetch();
    return () => clearTimeout(timer);
  }, [revision, inFront]);
}

export const useDismissNotice = () => useWrite((api, id) => api.post(`/me/notices/${id}/dismiss`));
