import { bagAlert, bagExpiry } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  Facts,
  NeedsConnection,
  Notice,
  Panel,
  RestrictedPill,
  Rule,
  Screen,
  toast,
} from '../../components/common';
import { BagContents } from '../../components/iv/BagIdentity';
import { NowOrEarlier } from '../../components/iv/NowOrEarlier';
import { PatientPanel } from '../../components/patients/PatientIdentity';
import { useSaving } from '../../components/witness/useSaving';
import { useNow } from '../../hooks/clock';
import { useOnline } from '../../hooks/connection';
import { useLeave } from '../../hooks/navigation';
import { useTimeText } from '../../hooks/timeText';
import { useMomentReader } from '../../hooks/typedTimes';

/** What is about to be hung. The server checks once more at the start, and may still answer with `onBlocked`. */
export function MatchStep({ bag, codes, onBlocked, ...screen }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'iv' });
  const { when, duration } = useTimeText();
  const online = useOnline();
  const now = useNow();
  const leave = useLeave();
  const readMoment = useMomentReader();
  const [earlier, setEarlier] = useState();
  const [tried, setTried] = useState(false);
  const { save, busy, error } = useSaving({
    onSaved() {
      toast.done(t('start.done', { name: bag.patient.name }));
      leave();
    },
    onRefused({ details }) {
      if (details?.blocks) onBlocked(details.blocks);
      return Boolean(details?.blocks);
    },
  });

  function start() {
    setTried(true);
    const at = earlier && readMoment(earlier).value;
    if (earlier && !at) return;
    const body = { action: 'start', ...codes, occurred_at: at };
    save({ path: `/iv/${bag.id}/administer`, body, label: t('start.operation', { code: bag.label_code }) });
  }

  return (
    <Screen
      {...screen}
      title={t('start.matchTitle')}
      footer={
        <ActionButton
          grow
          icon="play"
          label={t('start.confirm')}
          busy={busy}
          disabled={!online}
          onPress={start}
        />
      }
    >
      <NeedsConnection what={t('start.what')}>
        <Notice alert tone="success" title={t('start.match')}>
          {t('start.matchAdvice')}
        </Notice>
        <PatientPanel patient={bag.patient} />
        <Panel>
          <BagContents bag={bag} variant="section" />
          <RestrictedPill item={bag} />
          <Rule />
          <Facts
            bare
            facts={[
              [t('label.by'), bag.prepared_by_name],
              [t('label.prepared'), when(bag.prepared_at)],
              [t('label.expires'), when(bagExpiry(bag))],
            ]}
          />
          {bagAlert(bag, now) === 'expiring' && (
            <Notice tone="warning" icon="time">
              {t('pill.expiring', { left: duration(bagExpiry(bag) - now) })}
            </Notice>
          )}
        </Panel>
        {earlier ? (
          <Panel>
            <NowOrEarlier
              label={t('start.when')}
              value={earlier}
              onChange={setEarlier}
              showErrors={tried}
              error={error?.fields?.occurred_at}
            />
          </Panel>
        ) : (
          <ActionButton kind="plain" label={t('start.late')} onPress={() => setEarlier({ time: '' })} />
        )}
      </NeedsConnection>
    </Screen>
  );
}
