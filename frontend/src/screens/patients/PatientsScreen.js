import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Choices, Pill, QueryList, Screen, SearchField } from '../../components/common';
import { PatientRow, useNamesakes } from '../../components/patients/PatientIdentity';
import { PatientPicker } from '../../components/patients/PatientPicker';
import { useDischargedPatients } from '../../hooks/patients';
import { useSettledText } from '../../hooks/search';
import { useWard } from '../../hooks/session';
import { useTimeText } from '../../hooks/timeText';

const VIEWS = ['admitted', 'discharged'];

function DischargedList({ filters, onChoose }) {
  const { t } = useTranslation();
  const { dayName, dayOf } = useTimeText();
  const [typed, setTyped] = useState('');
  const query = useDischargedPatients(useSettledText(typed));
  return (
    <QueryList
      query={query}
      header={
        <>
          <SearchField label={t('scan.patient.search')} value={typed} onChange={setTyped} />
          {filters}
        </>
      }
      headingOf={(patient) => dayName(dayOf(patient.discharged_at))}
      empty={{
        compact: true,
        icon: typed ? 'search' : 'exit',
        title: t(typed ? 'scan.patient.noMatchTitle' : 'patients.noneDischarged'),
      }}
      renderRow={(patient) => (
        <PatientRow patient={patient} tone="neutral" onPress={() => onChoose(patient)} />
      )}
    />
  );
}

export function PatientsScreen({ navigation }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'patients' });
  const namesakes = useNamesakes();
  const [view, setView] = useState(VIEWS[0]);
  const [scanning, setScanning] = useState(false);

  function open({ id }) {
    setScanning(false);
    navigation.push('Patient', { id });
  }

  const admitted = view === 'admitted';
  const options = VIEWS.map((value) => ({ value, label: t(`views.${value}`) }));
  const views = <Choices unlabelled label={t('show')} options={options} value={view} onChange={setView} />;
  const actions = [
    admitted && {
      icon: scanning ? 'close' : 'scan',
      label: t(scanning ? 'stopScan' : 'scan'),
      onPress: () => setScanning(!scanning),
    },
    { icon: 'person-add', label: t('form.newTitle'), onPress: () => navigation.push('PatientForm') },
  ];
  const renderRow = (patient, choose) => (
    <PatientRow
      patient={patient}
      namesake={namesakes.has(patient.id)}
      pills={patient.emergency && <Pill tone="warning" label={t('incomplete')} />}
      onPress={() => choose(patient)}
    />
  );

  return (
    <Screen scroll={false} title={t('title')} subtitle={useWard().name} actions={actions}>
      {admitted ? (
        <PatientPicker filters={views} camera={scanning} renderRow={renderRow} onChoose={open} />
      ) : (
        <DischargedList filters={views} onChoose={open} />
      )}
    </Screen>
  );
}
