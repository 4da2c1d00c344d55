import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWard } from '../../hooks/session';
import { useTimeText } from '../../hooks/timeText';
import { ActionTiles, Inline, Notice, Panel, QrCode, Stack, Text } from '../common';
import { PatientPanel } from './PatientIdentity';
import { DischargeSheet, MoveSheet } from './StaySheets';

const useWords = () => useTranslation(undefined, { keyPrefix: 'patients' }).t;

function Wristband({ patient }) {
  const t = useWords();
  const { moment } = useTimeText();
  return (
    <Panel>
      <Inline>
        <Stack grow gap="xxs">
          <Text variant="caption">{t('form.wristband')}</Text>
          <Text selectable variant="title">
            {patient.wristband_code}
          </Text>
          <Text variant="caption">{t('admittedAt', { when: moment(patient.admitted_at) })}</Text>
        </Stack>
        <QrCode small value={patient.wristband_code} label={t('wristbandQr')} />
      </Inline>
    </Panel>
  );
}

/** Who a patient is, where they stand, and what can be done for them. */
export function PatientSummary({ patient }) {
  const t = useWords();
  const navigation = useNavigation();
  const { moment } = useTimeText();
  const [sheet, setSheet] = useState(null);
  const elsewhere = patient.ward_id !== useWard().id;
  const here = !elsewhere && !patient.discharged_at;
  const open = (screen) => () => navigation.push(screen, { patientId: patient.id });
  const close = () => setSheet(null);
  const returnAction = { icon: 'arrow-undo', label: t('returnWaste'), onPress: open('ReturnWaste') };

  return (
    <>
      <PatientPanel patient={patient} />
      {patient.emergency && (
        <Notice
          tone="warning"
          title={t('complete.title')}
          onPress={() => navigation.push('PatientForm', { id: patient.id })}
        >
          {t('complete.message')}
        </Notice>
      )}
      {Boolean(patient.discharged_at) && (
        <Notice icon="exit">{t('dischargedAt', { when: moment(patient.discharged_at) })}</Notice>
      )}
      {elsewhere && !patient.discharged_at && <Notice>{t('elsewhere')}</Notice>}
      {!elsewhere && !here && (
        <ActionTiles
          actions={[returnAction, { icon: 'document-text', label: t('lateDose'), onPress: open('Dispense') }]}
        />
      )}
      {here && (
        <>
          <ActionTiles
            actions={[
              returnAction,
              { icon: 'water', label: t('bag'), onPress: open('RegisterBag') },
              { icon: 'swap-horizontal', label: t('move.action'), onPress: () => setSheet('move') },
              { icon: 'exit', label: t('discharge.action'), onPress: () => setSheet('discharge') },
            ]}
          />
          <Wristband patient={patient} />
        </>
      )}
      {sheet === 'move' && <MoveSheet patient={patient} onClose={close} />}
      {sheet === 'discharge' && <DischargeSheet patient={patient} onClose={close} />}
    </>
  );
}
