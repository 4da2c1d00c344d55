import { useNavigation } from '@react-navigation/native';
import {
  bandFollowsMrn,
  formatDay,
  hasEmergencyMrn,
  isUnnamed,
  namedPatientSchema,
  readDay,
} from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  DayField,
  FormField,
  NeedsConnection,
  NotLoaded,
  Panel,
  Screen,
  Text,
  toast,
  useRecordForm,
} from '../../components/common';
import { SaveButton } from '../../components/witness/SaveButton';
import { useToday } from '../../hooks/clock';
import { useLeave } from '../../hooks/navigation';
import { useAdmitPatient, useChangePatient, usePatient } from '../../hooks/patients';
import { useWard } from '../../hooks/session';

const NOBODY = { name: '', mrn: '', wristband_code: '', allergies: '' };

const useWords = () => useTranslation(undefined, { keyPrefix: 'patients.form' }).t;

const typedFrom = (patient) => ({
  name: isUnnamed(patient) ? '' : patient.name,
  birth_date: patient.birth_date ? formatDay(patient.birth_date) : '',
  mrn: patient.mrn,
  wristband_code: bandFollowsMrn(patient) ? '' : patient.wristband_code,
  allergies: patient.allergies,
});

function useBodyReader() {
  const today = useToday();
  return (typed) => ({
    ...typed,
    birth_date: readDay(typed.birth_date, { today, kind: 'past' }).value ?? typed.birth_date,
  });
}

function PatientForm({ form, busy, patient, saveLabel, children, ...screen }) {
  const t = useWords();
  const { control } = form;
  // What is still unknown of an emergency patient can stay blank.
  const unknown = (field) => Boolean(patient) && !typedFrom(patient)[field];
  const isEmergencyRecord = Boolean(patient) && hasEmergencyMrn(patient);
  return (
    <Screen
      {...screen}
      unsaved={form.unsaved}
      footer={<SaveButton label={saveLabel} busy={busy} onPress={form.submit} />}
    >
      <NeedsConnection what={t(patient ? 'whatEdit' : 'whatAdmit')}>
        {children}
        <Panel gap="lg">
          <FormField
            control={control}
            name="name"
            label={t('name')}
            icon="person-outline"
            autoCapitalize="words"
            optional={unknown('name')}
          />
          <FormField
            control={control}
            name="birth_date"
            as={DayField}
            kind="past"
            label={t('birthDate')}
            optional={unknown('birth_date')}
            showErrors={form.tried}
          />
          <FormField
            control={control}
            name="mrn"
            label={t('mrn')}
            icon="id-card-outline"
            autoCapitalize="characters"
            hint={isEmergencyRecord && t('emergencyMrn')}
          />
          <FormField
            optional
            multiline
            control={control}
            name="allergies"
            label={t('allergies')}
            hint={t('allergiesHint')}
          />
          <FormField
            optional
            control={control}
            name="wristband_code"
            label={t('wristband')}
            icon="barcode-outline"
            autoCapitalize="characters"
            hint={t(isEmergencyRecord ? 'emergencyWristband' : 'wristbandHint')}
          />
        </Panel>
      </NeedsConnection>
    </Screen>
  );
}

function Admission({ returnTo }) {
  const navigation = useNavigation();
  const t = useWords();
  const ward = useWard();
  const leave = useLeave();
  const readBody = useBodyReader();
  const admitting = useAdmitPatient(t('label'));
  const toBody = (typed) => ({ ...readBody(typed), ward_id: ward.id });

  function onSaved({ id, name }) {
    toast.done(t('admitted', { name }));
    if (returnTo) navigation.popTo(returnTo, { patientId: id }, { merge: true });
    else leave();
  }
  const form = useRecordForm({
    schema: namedPatientSchema,
    values: typedFrom(NOBODY),
    toBody,
    saving: admitting,
    onSaved,
  });

  // An emergency keeps whatever has been typed soundly, and waits for nothing.
  function admitAtOnce() {
    const known = Object.entries(toBody(form.typed)).filter(
      ([field, value]) => value && namedPatientSchema.fields[field].isValidSync(value),
    );
    admitting.mutate(
      { ...Object.fromEntries(known), emergency: true },
      { onSuccess: onSaved, onError: form.showRefusal },
    );
  }

  return (
    <PatientForm
      form={form}
      busy={admitting.isPending}
      title={t('newTitle')}
      subtitle={ward.name}
      saveLabel={t('admit')}
    >
      <Panel gap="sm">
        <ActionButton
          kind="soft"
          tone="warning"
          icon="flash"
          label={t('emergency')}
          disabled={admitting.isPending}
          onPress={admitAtOnce}
        />
        <Text variant="caption" align="center">
          {t('emergencyHint')}
        </Text>
      </Panel>
    </PatientForm>
  );
}

function Correction({ patient }) {
  const t = useWords();
  const leave = useLeave();
  const form = useRecordForm({
    schema: namedPatientSchema,
    values: typedFrom(patient),
    toBody: useBodyReader(),
    changesOnly: true,
    saving: useChangePatient(patient.id),
    onSaved({ name, merged }) {
      if (merged) toast.note(t('merged', { name }));
      else toast.done(t('saved', { name }));
      leave();
    },
  });
  return (
    <PatientForm
      form={form}
      busy={form.busy}
      patient={patient}
      title={t('editTitle')}
      subtitle={patient.name}
      saveLabel={t('save')}
    />
  );
}

export function PatientFormScreen({ route }) {
  const t = useWords();
  const id = route.params?.id;
  const query = usePatient(id);
  if (!id) return <Admission returnTo={route.params?.returnTo} />;
  if (query.data) return <Correction patient={query.data} />;
  return (
    <Screen title={t('editTitle')}>
      <NotLoaded query={query} />
    </Screen>
  );
}
