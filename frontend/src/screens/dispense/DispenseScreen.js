import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common';
import { usePatientChoice } from '../../components/patients/PatientPicker';
import { Chooser } from '../../components/scan/Chooser';
import { useStockChoice } from '../../components/stock/StockPicker';
import { useWard } from '../../hooks/session';
import { CheckStep } from './CheckStep';
import { ReceiptStep } from './ReceiptStep';

const STEPS = 4;

/** Patient, item, check, receipt. A step that the caller has answered (`patientId`, `compartmentId`) is skipped. */
export function DispenseScreen({ route }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'dispense' });
  const ward = useWard();
  const { patientId, compartmentId, unitId } = route.params ?? {};
  const patients = usePatientChoice();
  const stock = useStockChoice({
    only: useCallback((compartment) => !unitId || compartment.unit_id === unitId, [unitId]),
  });

  const [chosen, setChosen] = useState(patientId ? { id: patientId, given: true } : null);
  const [pick, setPick] = useState(compartmentId ? { places: [{ id: compartmentId }], given: true } : null);
  const [receipt, setReceipt] = useState(null);

  // Both are looked up afresh, so that an allergy note or stock that changes meanwhile shows.
  const patient = patients.rows?.find(({ id }) => id === chosen?.id) ?? (chosen?.given ? null : chosen);
  const places =
    pick?.places.flatMap(({ id }) => stock.rows?.find((compartment) => compartment.id === id) ?? []) ?? [];
  const backToPatient = patient && !chosen.given ? () => setChosen(null) : undefined;

  function addItem() {
    setReceipt(null);
    setPick(null);
  }

  if (receipt) return <ReceiptStep patient={receipt.patient} receipt={receipt} onAddItem={addItem} />;
  if (patient && places.length) {
    return (
      <CheckStep
        patient={patient}
        places={places}
        scannedLot={pick.lot}
        subtitle={t('subtitle', { about: ward.name })}
        progress={{ step: 3, of: STEPS }}
        onStepBack={pick.given ? backToPatient : () => setPick(null)}
        onSaved={(saved) => setReceipt({ ...saved, patient })}
      />
    );
  }
  return (
    <Screen
      scroll={false}
      title={t(patient ? 'itemTitle' : 'patientTitle')}
      subtitle={t('subtitle', { about: patient?.name ?? ward.name })}
      progress={{ step: patient ? 2 : 1, of: STEPS }}
      onStepBack={backToPatient}
    >
      <Chooser {...(patient ? { ...stock, onChoose: setPick } : { ...patients, onChoose: setChosen })} />
    </Screen>
  );
}
