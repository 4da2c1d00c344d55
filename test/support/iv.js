import { HOUR } from '@twinlatch/rules';

export const SALINE = {
  kind: 'iv_base',
  restricted: false,
  name: 'Sodium chloride',
  form: '100 mL bag',
  strength: '0.9%',
  unit: 'bag',
};
export const CEFUROXIME = {
  kind: 'iv_additive',
  restricted: false,
  name: 'Cefuroxime',
  form: 'Powder',
  strength: '750 mg',
  unit: 'vial',
  dose_per_unit: '750',
  dose_unit: 'mg',
};

/** An additive from a compartment's first lot, with only the fields that the API requires. */
export const additive = (shelf, dose, more) => ({
  item_id: shelf.item_id,
  lot: shelf.lots[0].lot,
  dose,
  unit: 'mg',
  ...more,
});

/** A ward with saline in stock, and its nurse's IV calls. */
export async function openIvWard(hospital, options) {
  const ward = await hospital.openWard(options);
  const { nurse, patient } = ward;
  const saline = await ward.stock(SALINE, [{ lot: 'NS100', quantity: 200 }]);
  const inHours = (hours) => new Date(hospital.clock().getTime() + hours * HOUR).toISOString();
  const recipe = (more) => ({
    patient_id: patient.id,
    base_lot_id: saline.lots[0].id,
    additives: [],
    prepared_at: inHours(0),
    expires_at: inHours(24),
    ...more,
  });
  const codes = (bag) => ({ label_code: bag.label_code, wristband_code: bag.patient.wristband_code });
  return {
    ...ward,
    saline,
    inHours,
    recipe,
    prepare: (more) => nurse.operate('/iv', recipe(more)),
    start: (bag, more, by = nurse) =>
      by.operate(`/iv/${bag.id}/administer`, { action: 'start', ...codes(bag), ...more }),
    stop: (bag, more, by = nurse) => by.operate(`/iv/${bag.id}/administer`, { action: 'stop', ...more }),
    discard: (bag, more, by = nurse) => by.operate(`/iv/${bag.id}/discard`, more),
    read: (bag) => nurse.get(`/iv/${bag.id}`),
  };
}
