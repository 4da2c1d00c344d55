import { MORPHINE } from './hospital.js';
import { additive, openIvWard } from './iv.js';

/** Wraps `subject` in a formula, quotes, HTML, an entity and the translation library's template syntax. */
export const addMarkup = (subject) => `="<b>${subject}</b>', &lt; {{count}} $t(x) $&`;

/** Creates a ward in which every name and note is `addMarkup` of what it is. */
export async function createMarkupWard(hospital) {
  const ward = await openIvWard(hospital, { name: addMarkup('ward') });
  const { witness } = ward.colleague;
  const nurse = await ward.hire(addMarkup('nurse'), 'nurse');
  const patient = await ward.admit({
    name: addMarkup('patient'),
    mrn: addMarkup('mrn'),
    allergies: addMarkup('allergy'),
  });
  const unit = await ward.admin.post(`/wards/${ward.id}/units`, {
    name: addMarkup('unit'),
    type: 'med_cart',
  });
  const compartment = await ward.stock(
    { ...MORPHINE, name: addMarkup('item') },
    [{ lot: addMarkup('lot'), quantity: 10 }],
    { unitId: unit.id, label: addMarkup('label') },
  );

  const forPatient = { patient_id: patient.id, witness };
  const note = addMarkup('note');
  const dispense = await nurse.dispense({
    ...forPatient,
    compartment_id: compartment.id,
    quantity: 1,
    reason: addMarkup('reason'),
  });
  const bag = await nurse.operate(
    '/iv',
    ward.recipe({ ...forPatient, additives: [additive(compartment, '10')] }),
  );
  const order = await ward.pharmacist.operate('/orders', {
    ward_id: ward.id,
    lines: [{ item_id: compartment.item_id, qty: 5 }],
    note,
  });
  const discrepancy = await nurse.operate('/discrepancies', { compartment_id: compartment.id, note });
  return { ward, nurse, patient, unit, compartment, dispense, bag, order, discrepancy };
}
