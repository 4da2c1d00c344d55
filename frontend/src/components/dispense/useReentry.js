import { contentOf, foldEntries, quantityParts } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { withData } from '../../hooks/api';
import { useEntry } from '../../hooks/entries';

/** The fields of a corrected dispense that carry over to its re-entry, by the correction's reason. */
const RETAINED_FIELDS = {
  patient: ['compartment', 'amount', 'lot'],
  item: ['patient'],
  amount: ['patient', 'compartment', 'lot'],
  lot: ['patient', 'compartment', 'amount'],
};

function getAmountValues({ quantity, dose, item }) {
  const isPartDose = Boolean(dose) && contentOf(quantity, item).gt(dose);
  return { quantity: quantityParts(quantity, item).amount, dose: isPartDose ? dose : null };
}

function buildReentry(correction, fields) {
  return {
    patientId: fields.includes('patient') ? correction.patient_id : undefined,
    compartmentId: fields.includes('compartment') ? correction.compartment_id : undefined,
    values: {
      ...(fields.includes('amount') && getAmountValues(correction)),
      ...(fields.includes('lot') && { lot: correction.lots[0] }),
    },
  };
}

/** A query of `{ patientId, compartmentId, values }` for entering again the dispense that `correctionId` reversed. */
export function useReentry(correctionId) {
  const { t } = useTranslation(undefined, { keyPrefix: 'activity.correct.reasons' });
  const query = useEntry(correctionId);
  if (!query.data) return query;
  const [correction] = foldEntries(query.data.entries);
  const reasonKey = Object.keys(RETAINED_FIELDS).find((key) => t(key) === correction.reason);
  return withData(query, buildReentry(correction, RETAINED_FIELDS[reasonKey] ?? []));
}
