import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/connection';
import { Notice } from '../common/Notice';

export function ConnectionBar() {
  const { t } = useTranslation();
  return useOnline() ? null : (
    <Notice tone="warning" icon="cloud-offline">
      {t('common.failure.offlineTitle')}
    </Notice>
  );
}
