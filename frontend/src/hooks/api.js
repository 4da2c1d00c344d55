import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { keptQuery } from '../store/keptReads';
import { useDevice } from './device';
import { useSessionStatus, useUser, useWard } from './session';

/** `{ get, post, patch, delete, upload, download }` as the signed-in person. They throw Refusal or Unreachable. */
export function useApi() {
  const { apiFor } = useDevice();
  const userId = useUser()?.id;
  return useMemo(() => apiFor(userId), [apiFor, userId]);
}

/** Nothing is read behind the lock screen, and no two people share an answer. */
function useReadOptions(kind, path, params, options) {
  const userId = useUser()?.id;
  const canRead = useSessionStatus() === 'signedIn' && Boolean(path);
  return {
    ...options,
    queryKey: [kind, userId, path, params ?? {}],
    enabled: canRead && (options?.enabled ?? true),
  };
}

/** A query of one GET. With no `path` it waits. */
export function useRead(path, params, options) {
  const api = useApi();
  return useQuery({ queryFn: () => api.get(path, params), ...useReadOptions('read', path, params, options) });
}

const flatRows = ({ pages }) => pages.flatMap((page) => page.data);

/** An infinite query of a paged list, whose `data` is the rows read so far. */
export function usePagedRead(path, params, options) {
  const api = useApi();
  return useInfiniteQuery({
    queryFn: ({ pageParam: cursor }) => api.page(path, { ...params, cursor }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: flatRows,
    ...useReadOptions('pages', path, params, options),
  });
}

/** A query of something that is kept on the device. When a refetch fails it has both `data` and `error`. */
export function useKeptRead(subject, options) {
  const source = { api: useApi(), queue: useDevice().queue, wardId: useWard()?.id };
  const enabled = useSessionStatus() === 'signedIn' && (subject === 'catalog' || Boolean(source.wardId));
  return useQuery({ ...keptQuery(subject, source), ...options, enabled });
}

/** A query's state with other data. */
export function withData(query, data) {
  const { error, isError, isPending, refetch, dataUpdatedAt } = query;
  return {
    data,
    error,
    isError,
    isPending,
    refetch,
    dataUpdatedAt,
    // A getter, because reading this property makes the component render again whenever a fetch starts.
    get isFetching() {
      return query.isFetching;
    },
  };
}

/** A mutation of `write(api, variables)`. What is on screen is then read again, in the background. */
export function useWrite(write, options) {
  const api = useApi();
  const { reads } = useDevice();
  return useMutation({
    ...options,
    async mutationFn(variables) {
      const result = await write(api, variables);
      reads.refresh();
      return result;
    },
  });
}
