import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/connection';
import { Notice } from '../common';

export function CountNotices({ draft }) {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <>
      {!online && (
        <Notice alert tone="warning" icon="cloud-offline">
          {t('counts.offline')}
        </Notice>
      )}
      {draft.lapsed && <Notice icon="time">{t('counts.lapsed')}</Notice>}
      {draft.unkept && (
        <Notice alert tone="warning">
          {t('counts.unkept')}
        </Notice>
      )}
    </>
  );
}
