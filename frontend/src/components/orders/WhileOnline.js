import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/connection';
import { Notice, Stack } from '../common';

/** A footer's buttons, or with no connection the reason why they are gone. */
export function WhileOnline({ children }) {
  const { t } = useTranslation();
  if (useOnline()) return children;
  return (
    <Stack grow>
      <Notice alert tone="warning" icon="cloud-offline">
        {t('orders.offline')}
      </Notice>
    </Stack>
  );
}
