import { useTranslation } from 'react-i18next';
import { useUnsentByAuthor } from '../../hooks/queue';
import { useSessionNotice } from '../../hooks/session';
import { Notice } from '../common';

/** A sign-in's `problem`, or else why the app signed out or locked by itself. */
export function SessionNotice({ problem }) {
  const { t } = useTranslation();
  const notice = useSessionNotice();
  if (!problem && !notice) return null;
  return (
    <Notice alert tone={problem ? 'danger' : 'warning'}>
      {problem ?? t(`session.notices.${notice}`)}
    </Notice>
  );
}

/** For anyone who picks up the device, so it names no patient, drug or ward. */
export function UnsentNotices() {
  const { t } = useTranslation(undefined, { keyPrefix: 'session' });
  const authors = useUnsentByAuthor();
  const count = authors.flatMap(({ stranded, entries }) => (stranded ? [] : entries)).length;
  const lines = [
    count > 0 && t('unsent', { count }),
    ...authors.map(
      ({ stranded, name, entries }) => stranded && t('stranded', { name, count: entries.length }),
    ),
  ].filter(Boolean);
  return lines.length ? <Notice icon="cloud-upload">{lines.join(' ')}</Notice> : null;
}
