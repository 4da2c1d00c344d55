import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeave } from '../../hooks/navigation';
import { useChangePatient, useOpenDosesOf } from '../../hooks/patients';
import { useAllWards } from '../../hooks/wards';
import { Choices, ConfirmSheet, Loaded, NeedsConnection, Notice, Text, toast } from '../common';
import { identityLine } from './PatientIdentity';

const useWords = () => useTranslation(undefined, { keyPrefix: 'patients' }).t;

/** Confirms `changes` that take a patient off the ward, and says what they leave behind. */
function LeavingSheet({ patient, changes, confirmLabel, doneText, children, ...sheet }) {
  const { t } = useTranslation();
  const leave = useLeave();
  const changing = useChangePatient(patient.id);
  const count = useOpenDosesOf(patient.id).data?.length;

  async function confirm() {
    await changing.mutateAsync(changes);
    toast.done(doneText);
    leave();
  }

  return (
    <ConfirmSheet
      visible
      {...sheet}
      confirm={{
        label: confirmLabel,
        disabled: !changes,
        busy: changing.isPending,
        onPress: () => confirm().catch(toast.failed),
      }}
    >
      <Text tone="muted">{identityLine(t, patient)}</Text>
      <NeedsConnection what={t('patients.what')}>
        {children}
        {count > 0 && (
          <Notice tone="restricted" icon="hourglass">
            {t('patients.openDoses', { count })}
          </Notice>
        )}
      </NeedsConnection>
    </ConfirmSheet>
  );
}

export function DischargeSheet({ patient, onClose }) {
  const t = useWords();
  return (
    <LeavingSheet
      patient={patient}
      title={t('discharge.title', patient)}
      changes={{ discharged: true }}
      confirmLabel={t('discharge.action')}
      doneText={t('discharge.done', patient)}
      onClose={onClose}
    >
      <Text>{t('discharge.message')}</Text>
    </LeavingSheet>
  );
}

export function MoveSheet({ patient, onClose }) {
  const t = useWords();
  const wards = useAllWards();
  const others = wards.data?.filter(({ id }) => id !== patient.ward_id);
  const [wardId, setWardId] = useState(null);
  return (
    <LeavingSheet
      patient={patient}
      title={t('move.title', patient)}
      changes={wardId && { ward_id: wardId }}
      confirmLabel={t('move.action')}
      doneText={t('move.done', {
        name: patient.name,
        ward: wards.data?.find(({ id }) => id === wardId)?.name,
      })}
      onClose={onClose}
    >
      <Loaded compact query={wards}>
        {() =>
          others.length ? (
            <Choices
              label={t('move.to')}
              hint={t('move.hint')}
              options={others.map(({ id, name }) => ({ value: id, label: name }))}
              value={wardId}
              onChange={setWardId}
            />
          ) : (
            <Notice>{t('move.nowhere')}</Notice>
          )
        }
      </Loaded>
    </LeavingSheet>
  );
}
