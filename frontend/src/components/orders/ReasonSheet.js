import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, ReasonField } from '../common';

/** Asks why an order is sent back, cancelled or closed. `question` is a key under `orders.ask`. */
export function ReasonSheet({ question, order, busy, onConfirm, onClose }) {
  const { t } = useTranslation();
  const [reason, setReason] = useState('');
  const [tried, setTried] = useState(false);
  const words = t(`orders.ask.${question}`, { number: order.number, returnObjects: true });
  const confirm = () => (reason.trim() ? onConfirm(reason) : setTried(true));
  return (
    <ConfirmSheet
      visible
      title={words.title}
      message={words.message}
      cancelLabel={t('orders.ask.notNow')}
      confirm={{ label: words.confirm, busy, onPress: confirm }}
      onClose={onClose}
    >
      <ReasonField
        reasons={words.reasons}
        value={reason}
        onChange={setReason}
        error={tried && !reason.trim() && t('common.reason.empty')}
      />
    </ConfirmSheet>
  );
}
