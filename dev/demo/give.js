/**
 * Dispenses from a shelf as a nurse would, with a count and a witness if it is restricted.
 * `nurse`, `witness` and `patient` are chosen at random unless given; other fields go into the request.
 */
export async function give({ random }, ward, shelf, choices = {}) {
  const { item } = shelf;
  const {
    nurse = random.pick(ward.nurses),
    witness = random.pick(ward.nurses.filter((other) => other !== nurse)),
    patient = item.kind === 'consumable' ? undefined : random.pick(ward.patientsFor(item)),
    ...fields
  } = choices;
  const witnessed = item.restricted && {
    witness: witness.witness,
    counted: (await ward.look(shelf)).quantity - shelf.short,
  };
  return nurse.dispense({
    compartment_id: shelf.id,
    patient_id: patient?.id,
    quantity: item.usual,
    reason: patient && (item.restricted ? 'As needed' : 'Scheduled'),
    ...witnessed,
    ...fields,
  });
}
