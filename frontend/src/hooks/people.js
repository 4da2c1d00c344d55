import { ignore } from '../services/pacing';
import { usePagedRead, useRead, useWrite } from './api';
import { useSessionActions, useUser } from './session';

export const usePeople = (filters) => usePagedRead('/users', filters);

export const usePerson = (id) => useRead(id && `/users/${id}`);

export const useAuditLog = (filters) => usePagedRead('/audit-events', filters, { staleTime: 0 });

/** A write that gives a user. If that is the signed-in one, the session's profile follows. */
function usePersonWrite(write, options) {
  const ownId = useUser().id;
  const { refreshUser } = useSessionActions();
  return useWrite(async (api, variables) => {
    const person = await write(api, variables);
    if (person.id === ownId) await refreshUser().catch(ignore);
    return person;
  }, options);
}

/** Changes the person with this id, or with none invites one. */
export const useSavePerson = (id, options) =>
  usePersonWrite((api, body) => (id ? api.patch(`/users/${id}`, body) : api.post('/users', body)), options);

const ACTIONS = {
  resend: (api, path) => api.post(`${path}/resend-invitation`),
  clearPin: (api, path) => api.post(`${path}/clear-pin`),
  endSessions: (api, path) => api.post(`${path}/end-sessions`),
  deactivate: (api, path) => api.patch(path, { active: false }),
  reactivate: (api, path) => api.patch(path, { active: true }),
  erase: (api, path) => api.post(`${path}/erase`),
};

/** A mutation that takes the name of one of ACTIONS. */
export const usePersonAction = (id, options) =>
  usePersonWrite((api, action) => ACTIONS[action](api, `/users/${id}`), options);

/** A mutation that makes the user's own deletion request, or with false withdraws it. */
export const useDeletionRequest = (options) =>
  usePersonWrite((api, wanted) => api[wanted ? 'post' : 'delete']('/me/deletion-request'), options);
