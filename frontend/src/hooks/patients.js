import { useMutation } from '@tanstack/react-query';
import { fields } from '@twinlatch/rules';
import { useKeptRead, usePagedRead, useRead, useWrite, withData } from './api';
import { useOperation } from './operations';
import { useWard } from './session';

/** The ward's admitted patients, also offline. */
export const usePatients = () => useKeptRead('patients');

/** From the server, and until it answers (or with no line) from the ward's kept list. */
export function usePatient(id) {
  const kept = usePatients();
  const asked = useRead(id && `/patients/${id}`, undefined, { gcTime: 0 });
  const known = kept.data?.find((patient) => patient.id === id);
  return known && !asked.data && !asked.error?.status ? withData(kept, known) : asked;
}

export const useDischargedPatients = (q) =>
  usePagedRead(
    '/patients',
    { ward_id: useWard().id, status: 'discharged', q },
    { placeholderData: (last) => last },
  );

export const useOpenDosesOf = (patientId) =>
  useRead(
    `/wards/${useWard().id}/open-doses`,
    { limit: fields.MAX_PAGE_SIZE },
    { select: (doses) => doses.filter((dose) => dose.patient_id === patientId) },
  );

export function useAdmitPatient(label) {
  const { send } = useOperation();
  return useMutation({ mutationFn: async (body) => (await send({ path: '/patients', body, label })).data });
}

export const useChangePatient = (id) => useWrite((api, changes) => api.patch(`/patients/${id}`, changes));
