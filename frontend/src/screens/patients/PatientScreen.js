import { useTranslation } from 'react-i18next';
import { ActionButton, Loaded, Screen, Section, toast } from '../../components/common';
import { RecentEntries } from '../../components/entries/EntryList';
import { PatientSummary } from '../../components/patients/PatientSummary';
import { useChangePatient, usePatient } from '../../hooks/patients';
import { useWard } from '../../hooks/session';

const useWords = () => useTranslation(undefined, { keyPrefix: 'patients' }).t;

function ReadmitButton({ patient }) {
  const t = useWords();
  const ward = useWard();
  const changing = useChangePatient(patient.id);
  const readmit = () =>
    changing
      .mutateAsync({ discharged: false, ward_id: ward.id })
      .then(({ name }) => toast.done(t('readmitted', { name })), toast.failed);
  return (
    <ActionButton
      grow
      kind="soft"
      icon="enter"
      label={t('readmit')}
      busy={changing.isPending}
      onPress={readmit}
    />
  );
}

export function PatientScreen({ route, navigation }) {
  const t = useWords();
  const ward = useWard();
  const id = route.params?.id;
  const query = usePatient(id);
  const { data: patient } = query;
  const open =
    (screen, params = { patientId: id }) =>
    () =>
      navigation.push(screen, params);

  const edit = { icon: 'create-outline', label: t('form.editTitle'), onPress: open('PatientForm', { id }) };
  const dispense = patient?.ward_id === ward.id && (
    <ActionButton grow icon="medkit" label={t('dispense')} onPress={open('Dispense')} />
  );
  return (
    <Screen
      title={t('one')}
      actions={[patient && edit]}
      footer={patient?.discharged_at ? <ReadmitButton patient={patient} /> : dispense}
    >
      <Loaded query={query}>
        {() => (
          <>
            <PatientSummary patient={patient} />
            <Section title={t('history')} action={{ label: t('viewAll'), onPress: open('Activity') }}>
              <RecentEntries patientId={id} />
            </Section>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
