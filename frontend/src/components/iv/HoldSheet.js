import { itemTitle } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/connection';
import { useLiftHold, usePlaceHold } from '../../hooks/trace';
import { ConfirmSheet, NeedsConnection, ReasonField, toast } from '../common';

/** Puts a traced lot on hold, or lifts the hold that it has. */
export function HoldSheet({ lot, onClose }) {
  const { t } = useTranslation();
  const words = (key, values) => t(`iv.${lot.held ? 'lift' : 'hold'}.${key}`, { lot: lot.lot, ...values });
  const online = useOnline();
  const [reason, setReason] = useState('');
  const [tried, setTried] = useState(false);
  const handlers = {
    onError: toast.failed,
    onSuccess() {
      toast.done(words('done'));
      onClose();
    },
  };
  const [placing, lifting] = [usePlaceHold(handlers), useLiftHold(handlers)];
  const change = lot.held ? lifting : placing;

  function save() {
    setTried(true);
    if (reason.trim()) change.mutate({ lot, reason });
  }

  return (
    <ConfirmSheet
      visible
      title={words('title')}
      message={words('message', { item: itemTitle(lot.item) })}
      onClose={onClose}
      confirm={{
        label: words('confirm'),
        tone: lot.held ? 'action' : 'danger',
        busy: change.isPending,
        disabled: !online,
        onPress: save,
      }}
    >
      <NeedsConnection what={words('what')}>
        <ReasonField
          reasons={words('reasons', { returnObjects: true })}
          value={reason}
          onChange={setReason}
          error={tried && !reason.trim() && t('common.reason.empty')}
        />
      </NeedsConnection>
    </ConfirmSheet>
  );
}
