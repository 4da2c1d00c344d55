import { MINUTE } from '@twinlatch/rules';

/** Short ways to count, queue and resolve on a test's ward. */
export function countingOn(hospital, ward) {
  const { nurse, pharmacist, patient } = ward;
  const line = (shelf, counted, more) => ({ compartment_id: shelf.id, counted, ...more });
  const send = (lines, more) => nurse.operate('/counts', { unit_id: ward.unit.id, lines, ...more });
  const dose = (shelf, quantity, more) => ({
    compartment_id: shelf.id,
    patient_id: patient.id,
    quantity,
    ...more,
  });

  /** A compartment's open discrepancies, oldest first. */
  const openOn = async (shelf) =>
    (await nurse.get(`/discrepancies?ward_id=${ward.id}&status=open&limit=1000`))
      .filter((discrepancy) => discrepancy.compartment_id === shelf.id)
      .reverse();

  /** The time now, with a quiet minute on each side of it. */
  function moment() {
    hospital.clock.advance(MINUTE);
    const now = hospital.clock().toISOString();
    hospital.clock.advance(MINUTE);
    return now;
  }

  return {
    line,
    send,
    dose,
    openOn,
    moment,
    count: (shelf, counted, more) => send([line(shelf, counted, more)]),
    outstandingOn: async (shelf) => (await openOn(shelf)).map((discrepancy) => discrepancy.outstanding),
    lotsOf: async (shelf) =>
      Object.fromEntries((await ward.look(shelf)).lots.map((lot) => [lot.lot, lot.quantity])),
    resolve: ({ id }, more) =>
      pharmacist.operate(`/discrepancies/${id}/resolve`, { note: 'Looked into it.', ...more }),
    /** Sends a queued entry that the server must refuse, and gives the discrepancy that it became. */
    refused: (type, body) =>
      nurse.operate('/transactions', { type, queued: true, ...body }).then(
        () => Promise.reject(new Error('The entry was saved.')),
        (refusal) => nurse.get(`/discrepancies/${refusal.details.discrepancy_id}`),
      ),
  };
}
