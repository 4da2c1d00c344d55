import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnit } from '../../hooks/storage';
import { Message, NotLoaded, Screen } from '../common';

/**
 * Renders the screen `children(unit, query)`, or one that says why there is no such unit.
 * A form `keeps` the unit that it opened with, and so what was typed, if that is archived meanwhile.
 */
export function WithUnit({ id, keeps, children }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'storage.unit' });
  const query = useUnit(id);
  const [opened, setOpened] = useState(null);
  if (keeps && query.data && !opened) setOpened(query.data);

  const unit = query.data ?? opened;
  if (unit) return children(unit, query);
  return (
    <Screen title={t('title')}>
      {query.data === null ? (
        <Message icon="archive" title={t('goneTitle')} message={t('goneMessage')} />
      ) : (
        <NotLoaded query={query} />
      )}
    </Screen>
  );
}
