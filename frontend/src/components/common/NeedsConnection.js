import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/connection';
import { Notice } from './Notice';
import { Message } from './States';
import { WindowedList } from './WindowedList';

/** Returns a `placeholder` to show instead of a form that was opened offline, or a `notice` to show above it. */
function useConnectionMessages({ what, advice, when = true }) {
  const { t } = useTranslation();
  const blocked = !useOnline() && when;
  const [opened, setOpened] = useState(!blocked);
  if (!blocked && !opened) setOpened(true);

  return {
    placeholder: !opened && (
      <Message
        icon="cloud-offline"
        tone="warning"
        title={t('common.needsConnection.title')}
        message={advice ?? t('common.needsConnection.message', { what })}
      />
    ),
    notice: blocked && (
      <Notice alert tone="warning" icon="cloud-offline">
        {t('common.needsConnection.dropped', { what })}
      </Notice>
    ),
  };
}

/**
 * Says that `what` ("Waste") needs a connection before its form is filled in. If the line drops later,
 * the form stays, with what was typed. `when={false}` lets work that can be queued through.
 * `advice` replaces the default message when there is something to do in the meantime.
 */
export function NeedsConnection({ children, ...options }) {
  const { placeholder, notice } = useConnectionMessages(options);
  if (placeholder) return placeholder;
  return (
    <>
      {notice}
      {children}
    </>
  );
}

/** NeedsConnection for a form that is a WindowedList. */
export function NeedsConnectionList({ what, header, ...list }) {
  const { placeholder, notice } = useConnectionMessages({ what });
  if (placeholder) return placeholder;
  const headerWithNotice = (notice || header) && (
    <>
      {notice}
      {header}
    </>
  );
  return <WindowedList {...list} header={headerWithNotice} />;
}
