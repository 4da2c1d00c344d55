import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/connection';
import { Notice } from './Notice';
import { Message } from './States';

/**
 * Says that `what` ("Waste") needs a connection before its form is filled in. If the line drops later,
 * the form stays, with what was typed. `when={false}` lets work that can be queued through.
 * `advice` replaces the default message when there is something to do in the meantime.
 */
export function NeedsConnection({ what, advice, when = true, children }) {
  const { t } = useTranslation();
  const blocked = !useOnline() && when;
  const [opened, setOpened] = useState(!blocked);
  if (!blocked && !opened) setOpened(true);

  if (!opened) {
    return (
      <Message
        icon="cloud-offline"
        tone="warning"
        title={t('common.needsConnection.title')}
        message={advice ?? t('common.needsConnection.message', { what })}
      />
    );
  }
  return (
    <>
      {blocked && (
        <Notice alert tone="warning" icon="cloud-offline">
          {t('common.needsConnection.dropped', { what })}
        </Notice>
      )}
      {children}
    </>
  );
}
