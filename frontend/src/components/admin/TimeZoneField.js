import { wardClock } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/clock';
import { findZones, zoneTitle } from '../../utils/timeZones';
import { Icon, Labelled, Row, RowGroup, SearchField, Stack, Text } from '../common';

const MOST_MATCHES = 8;

/** A zone with what its clocks show now, by which anyone can tell that it is the right one. */
function ZoneRow({ name, ...row }) {
  const { t } = useTranslation();
  const { time } = wardClock(useNow(), name);
  return <Row {...row} title={zoneTitle(name)} caption={t('admin.ward.zoneNow', { name, time })} />;
}

export function TimeZoneField({ label, value, onChange, error }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.ward' });
  const [query, setQuery] = useState('');
  const matches = query.trim() ? findZones(query, MOST_MATCHES) : null;
  function choose(name) {
    onChange(name);
    setQuery('');
  }
  return (
    <Labelled label={label} error={error} hint={!matches && t('zoneHint')}>
      <Stack gap="sm">
        <RowGroup>
          <ZoneRow icon="globe" name={value} trailing={<Icon name="checkmark-circle" tone="action" />} />
        </RowGroup>
        <SearchField label={t('findZone')} value={query} onChange={setQuery} />
        {matches?.length === 0 && <Text variant="caption">{t('noZone')}</Text>}
        {matches?.length > 0 && (
          <RowGroup>
            {matches.map((name) => (
              <ZoneRow key={name} name={name} onPress={() => choose(name)} />
            ))}
          </RowGroup>
        )}
      </Stack>
    </Labelled>
  );
}
