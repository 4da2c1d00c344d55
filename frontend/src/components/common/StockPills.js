import { daysBetween, formatDay, lotState } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { Pill } from './Pill';
import { Text } from './Text';

export function RestrictedPill({ item }) {
  const { t } = useTranslation();
  return item.restricted ? (
    <Pill tone="restricted" icon="shield-checkmark" label={t('common.stock.restricted')} />
  ) : null;
}

/** A lot's expiry: a flag if it is held, expired, missing or soon to expire, and otherwise just the date. */
export function LotFlag({ lot, today }) {
  const { t } = useTranslation();
  const state = lotState(lot, today);
  if (state === 'ok') return lot.expiry ? <Text variant="caption">{formatDay(lot.expiry)}</Text> : null;
  if (state === 'expiring') {
    const count = daysBetween(today, lot.expiry);
    return (
      <Pill
        tone="warning"
        icon="time"
        label={count ? t('common.stock.expiring', { count }) : t('common.stock.expiresToday')}
      />
    );
  }
  const icons = { held: 'hand-left', expired: 'close-circle', missing: 'help-circle' };
  return (
    <Pill
      tone="danger"
      icon={icons[state]}
      label={t(`common.stock.${state}`, { day: lot.expiry && formatDay(lot.expiry) })}
    />
  );
}
