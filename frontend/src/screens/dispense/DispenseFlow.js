import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Waiting } from '../../components/common';
import { usePatientChoice } from '../../components/patients/PatientPicker';
import { Chooser } from '../../components/scan/Chooser';
import { useStockChoice } from '../../components/stock/StockPicker';
import { usePatient } from '../../hooks/patients';
import { useWard } from '../../hooks/session';
import { CheckStep } from './CheckStep';
import { ReceiptStep } from './ReceiptStep';

const STEP_COUNT = 4;

/**
 * Patient, item, check, receipt. `patientId` and `compartmentId` each skip their step.
 * `reentryValues` marks the first item as the re-entry of a corrected dispense, and prefills `compartmentId`'s form.
 */
export function DispenseFlow({ patientId, compartmentId, unitId, reentryValues }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'dispense' });
  const ward = useWard();
  const { admitAction, ...patients } = usePatientChoice({ returnTo: 'Dispense' });
  const stock = useStockChoice({
    only: useCallback((compartment) => !unitId || compartment.unit_id === unitId, [unitId]),
  });

  const [chosen, setChosen] = useState(patientId ? { id: patientId, isPreset: true } : null);
  const [pick, setPick] = useState(
    compartmentId ? { places: [{ id: compartmentId }], isPreset: true } : null,
  );
  const [isReentry, setIsReentry] = useState(Boolean(reentryValues));
  const [receipt, setReceipt] = useState(null);

  // Both are looked up on every render, so that a changed allergy note or quantity shows.
  const listedPatient = patients.rows?.find(({ id }) => id === chosen?.id);
  const places =
    pick?.places.flatMap(({ id }) => stock.rows?.find((compartment) => compartment.id === id) ?? []) ?? [];

  // A preset patient is unlisted just after admission, and when a late entry is made after discharge.
  const isUnlisted = Boolean(chosen?.isPreset && patients.rows && !listedPatient);
  const unlistedQuery = usePatient(isUnlisted ? chosen.id : null);
  const unlistedPatient = unlistedQuery.data?.ward_id === ward.id ? unlistedQuery.data : null;
  const patient = listedPatient ?? (chosen?.isPreset ? unlistedPatient : chosen);
  const backToPatient = patient && !chosen.isPreset ? () => setChosen(null) : undefined;

  function addItem() {
    setReceipt(null);
    setPick(null);
    setIsReentry(false);
  }

  if (receipt) return <ReceiptStep patient={receipt.patient} receipt={receipt} onAddItem={addItem} />;
  if (isUnlisted && unlistedQuery.isPending) {
    return (
      <Screen title={t('itemTitle')}>
        <Waiting />
      </Screen>
    );
  }
  if (patient && places.length) {
    return (
      <CheckStep
        patient={patient}
        places={places}
        scannedLot={pick.lot}
        reentry={isReentry ? { values: pick.isPreset ? reentryValues : {} } : undefined}
        subtitle={t('subtitle', { about: patient.name })}
        progress={{ step: 3, of: STEP_COUNT }}
        onStepBack={pick.isPreset ? backToPatient : () => setPick(null)}
        onSaved={(saved) => setReceipt({ ...saved, patient })}
      />
    );
  }
  return (
    <Screen
      scroll={false}
      title={t(patient ? 'itemTitle' : 'patientTitle')}
      subtitle={t('subtitle', { about: patient?.name ?? ward.name })}
      actions={patient ? [] : [admitAction]}
      progress={{ step: patient ? 2 : 1, of: STEP_COUNT }}
      onStepBack={backToPatient}
    >
      <Chooser {...(patient ? { ...stock, onChoose: setPick } : { ...patients, onChoose: setChosen })} />
    </Screen>
  );
}
