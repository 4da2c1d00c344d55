import { useTranslation } from 'react-i18next';
import { Pill } from '../common';

export function ShortDatedPill() {
  const { t } = useTranslation();
  return <Pill tone="warning" icon="time" label={t('orders.delivery.shortDated')} />;
}
