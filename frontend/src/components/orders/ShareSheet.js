import { useTranslation } from 'react-i18next';
import { ExportSheet, Notice } from '../common';

export function ShareSheet({ order, ...sheet }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'orders.share' });
  return (
    <ExportSheet
      {...sheet}
      title={t('title')}
      path={`/orders/${order.id}/export`}
      captions={t('captions', { returnObjects: true })}
    >
      {!order.approved_by && <Notice tone="warning">{t('unapproved')}</Notice>}
    </ExportSheet>
  );
}
