import { formatDose, formatQuantity, itemTitle, lookAlikes } from '@twinlatch/rules';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/clock';
import { useLastDispense } from '../../hooks/lastDispense';
import { useStock } from '../../hooks/stock';
import { useTimeText } from '../../hooks/timeText';
import { Notice } from '../common';

export const LastDispenseNote = memo(function LastDispenseNote({ patient, item }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'dispense.last' });
  const { ago } = useTimeText();
  // Keeps the age of the last dose current while the form stays open.
  useNow();
  const { last, checked, failed } = useLastDispense(patient.id, item.id);
  if (!last) {
    if (failed)
      return (
        <Notice tone="warning" icon="time">
          {t('unknown')}
        </Notice>
      );
    return <Notice icon="time">{t(checked ? 'never' : 'checking')}</Notice>;
  }
  const amount = last.dose ? formatDose(last.dose, item.dose_unit) : formatQuantity(last.quantity, item);
  const words = t('was', { ago: ago(last.occurred_at), amount, name: last.user_name });
  return (
    <Notice tone="warning" icon="time">
      {failed ? t('maybeMore', { last: words }) : words}
    </Notice>
  );
});

export const LookAlikeNote = memo(function LookAlikeNote({ item }) {
  const { t } = useTranslation();
  const compartments = useStock({ refetchOnMount: false }).data?.compartments;
  const names = useMemo(() => {
    const others = lookAlikes(
      item,
      (compartments ?? []).map((compartment) => compartment.item),
    );
    return [...new Set(others.map((other) => itemTitle(other)))];
  }, [item, compartments]);
  return names.length ? (
    <Notice icon="eye">{t('dispense.lookAlike', { names: names.join(', ') })}</Notice>
  ) : null;
});
