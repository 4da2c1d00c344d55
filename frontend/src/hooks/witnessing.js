import { useApi, usePagedRead, useRead, useWrite } from './api';
import { useListPolling } from './polling';
import { useWard } from './session';

export const HOME_POLL_MS = 4000;
const ANSWER_POLL_MS = 1500;

export const useWitnesses = (q, options) =>
  usePagedRead('/witnesses', { ward_id: useWard()?.id, q: q || undefined }, options);

/** Gives a function that asks what a call would put before its witness. The server saves nothing. */
export function usePreview() {
  const api = useApi();
  return ({ path, body }) => api.post('/witness-requests/preview', { path, body });
}

export const useWitnessRequest = (id) =>
  useRead(id ? `/witness-requests/${id}` : null, undefined, {
    refetchInterval: ANSWER_POLL_MS,
    staleTime: 0,
  });

export const useIncomingRequests = () =>
  useRead('/witness-requests', undefined, { refetchInterval: HOME_POLL_MS, staleTime: 0 });

export const useAskWitness = () => useWrite((api, request) => api.post('/witness-requests', request));

/** `answer` is approve (with `pin`), decline or withdraw. */
export const useAnswerRequest = (options) =>
  useWrite((api, { id, answer, ...body }) => api.post(`/witness-requests/${id}/${answer}`, body), options);

export const useCountersignatures = () =>
  usePagedRead(`/wards/${useWard().id}/countersignatures`, undefined, useListPolling());

/** `answer` is sign (with `pin`) or dispute (with `note`). */
export const useAnswerCountersignature = (options) =>
  useWrite((api, { id, answer, ...body }) => api.post(`/countersignatures/${id}/${answer}`, body), options);

export const useOwnSignatures = () => usePagedRead('/me/signatures', { limit: 30 });

export const useDisown = (options) =>
  useWrite((api, { id, ...body }) => api.post(`/me/signatures/${id}/disown`, body), options);
