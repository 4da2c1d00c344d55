import { formatDay, namesakeIds, notesAnAllergy } from '@twinlatch/rules';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePatients } from '../../hooks/patients';
import { dotted, initialsOf } from '../../utils/wording';
import { Disc, Inline, Notice, Panel, Pill, Row, Stack, Strong, Text } from '../common';

/** "Born 14 Mar 1958 · MRN 0048213" */
export const identityLine = (t, { birth_date: born, mrn }) =>
  dotted(
    born ? t('scan.patient.born', { day: formatDay(born) }) : t('scan.patient.birthUnknown'),
    t('scan.patient.mrn', { mrn }),
  );

/** The ids of the ward's patients who share a name. */
export function useNamesakes() {
  const patients = usePatients().data;
  return useMemo(() => namesakeIds(patients ?? []), [patients]);
}

function AllergyNote({ patient }) {
  const { t } = useTranslation();
  const tone = notesAnAllergy(patient) ? 'danger' : 'neutral';
  return (
    <Notice tone={tone}>
      <Strong tone={tone}>{t('scan.patient.allergies')}</Strong>
      {patient.allergies || t('scan.patient.notRecorded')}
    </Notice>
  );
}

export function AllergyLine({ patient }) {
  const { t } = useTranslation();
  return (
    <Text variant="caption" tone={notesAnAllergy(patient) ? 'danger' : undefined}>
      {t('scan.patient.allergies') + (patient.allergies || t('scan.patient.notRecorded'))}
    </Text>
  );
}

/** A patient in a list to choose from. */
export function PatientRow({ patient, namesake, pills, ...row }) {
  const { t } = useTranslation();
  const flags = (
    <>
      {namesake && <Pill tone="warning" label={t('scan.patient.sameName')} />}
      {pills}
    </>
  );
  return (
    <Row
      letters={initialsOf(patient.name)}
      title={patient.name}
      caption={identityLine(t, patient)}
      pills={flags}
      {...row}
    >
      <AllergyLine patient={patient} />
    </Row>
  );
}

/** A patient wherever one is confirmed. */
export const PatientPanel = memo(function PatientPanel({ patient, trailing }) {
  const { t } = useTranslation();
  const namesake = useNamesakes().has(patient.id);
  return (
    <Panel gap="sm">
      <Inline>
        <Disc text={initialsOf(patient.name)} />
        <Stack grow gap="none">
          <Text variant="heading">{patient.name}</Text>
          <Text variant="caption">{identityLine(t, patient)}</Text>
        </Stack>
        {trailing}
      </Inline>
      {namesake && (
        <Notice tone="warning" icon="people">
          {t('scan.patient.sameNameAdvice')}
        </Notice>
      )}
      <AllergyNote patient={patient} />
    </Panel>
  );
});
