import { useNavigation } from '@react-navigation/native';
import { patientSearchText } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { usePatients } from '../../hooks/patients';
import { useWristbandReader } from '../../hooks/scanning';
import { Chooser } from '../scan/Chooser';
import { PatientRow, useNamesakes } from './PatientIdentity';

/** The props of a Chooser of the ward's patients. After an admission, the screen `returnTo` gets the `patientId`. */
export function usePatientChoice({ returnTo } = {}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePatients();
  const namesakes = useNamesakes();
  const readWristband = useWristbandReader();
  const admitAction = {
    label: t('scan.patient.admit'),
    icon: 'person-add',
    onPress: () => navigation.navigate('PatientForm', returnTo && { returnTo }),
  };
  const action = { ...admitAction, kind: 'soft' };
  return {
    admitAction,
    query,
    rows: query.data,
    textOf: patientSearchText,
    prompt: t('scan.patient.prompt'),
    searchLabel: t('scan.patient.search'),
    resolve: (text) => readWristband(text).then(({ patient, problem }) => ({ choice: patient, problem })),
    renderRow: (patient, choose) => (
      <PatientRow patient={patient} namesake={namesakes.has(patient.id)} onPress={() => choose(patient)} />
    ),
    empty: {
      compact: true,
      icon: 'bed',
      title: t('scan.patient.emptyTitle'),
      message: t('scan.patient.emptyMessage'),
      action,
    },
    noMatch: {
      compact: true,
      icon: 'search',
      title: t('scan.patient.noMatchTitle'),
      message: t('scan.patient.noMatchMessage'),
      action,
    },
  };
}

/** A screen's body (`scroll={false}`) that calls `onChoose(patient)`. */
export const PatientPicker = (props) => <Chooser {...usePatientChoice()} {...props} />;
