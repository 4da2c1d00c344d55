import { useTranslation } from 'react-i18next';
import { useUnsentByAuthor } from '../../hooks/queue';
import { useSessionNotice } from '../../hooks/session';
import { Notice } from '../common';

/** What anyone who picks up the device may be told. It names no patient, drug or ward. */
export function SessionNotices({ problem }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'session' });
  const notice = useSessionNotice();
  const authors = useUnsentByAuthor();
  const count = authors.flatMap(({ stranded, entries }) => (stranded ? [] : entries)).length;
  return (
    <>
      {Boolean(problem || notice) && (
        <Notice alert tone={problem ? 'danger' : 'warning'}>
          {problem ?? t(`notices.${notice}`)}
        </Notice>
      )}
      {count > 0 && <Notice icon="cloud-upload">{t('unsent', { count })}</Notice>}
      {authors
        .filter(({ stranded }) => stranded)
        .map(({ id, name, entries }) => (
          <Notice key={id} icon="cloud-upload">
            {t('stranded', { name, count: entries.length })}
          </Notice>
        ))}
    </>
  );
}
