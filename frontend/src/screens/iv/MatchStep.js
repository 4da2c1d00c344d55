import { bagAlert, bagExpiry } from '@twinlatch/rules';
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
import { PatientPanel } from '../../components/patients/PatientIdentity';
import { useSaving } from '../../components/witness/useSaving';
import { useNow } from '../../hooks/clock';
import { useOnline } from '../../hooks/connection';
import { useLeave } from '../../hooks/navigation';
import { useTimeText } from '../../hooks/timeText';

/** What is about to be hung. The server checks once more at the start, and may still answer with `onBlocked`. */
export function MatchStep({ bag, codes, onBlocked, ...screen }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'iv' });
  const { when, duration } = useTimeText();
  const online = useOnline();
  const now = useNow();
  const leave = useLeave();
  const { save, busy } = useSaving({
    onSaved() {
      toast.done(t('start.done', { name: bag.patient.name }));
      leave();
    },
    onRefused({ details }) {
      if (details?.blocks) onBlocked(details.blocks);
      return Boolean(details?.blocks);
    },
  });
  const start = () =>
    save({
      path: `/iv/${bag.id}/administer`,
      body: { action: 'start', ...codes },
      label: t('start.operation', { code: bag.label_code }),
    });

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
      </NeedsConnection>
    </Screen>
  );
}
