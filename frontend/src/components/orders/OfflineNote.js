import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/connection';
import { Notice } from '../common';

/** For an order that is still on screen, but cannot be acted on. */
export function OfflineNote() {
  const { t } = useTranslation();
  return useOnline() ? null : (
    <Notice alert tone="warning" icon="cloud-offline">
      {t('orders.offline')}
    </Notice>
  );
}
