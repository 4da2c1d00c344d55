import { useNavigation } from '@react-navigation/native';
import { formatDay, formatQuantity, itemTitle, PAR_DAYS, quantityParts } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../utils/wording';
import { ActionButton, Figure, LevelBar, Notice, Row, RowGroup, Section, Text } from '../common';
import { placeName } from '../stock/ItemIdentity';
import { formatMoney } from './figures';

const SHOWN_AT_FIRST = 3;
const SHOWN_EACH_TIME = 10;
const FULL_BAR_DAYS = 60;

/** A section with the most pressing of its `rows`, and more on request. `frame` holds what `renderRow` gives. */
export function Finding({ name, rows, renderRow, frame: Frame = RowGroup }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const title = t(`insights.${name}.title`);
  const more = t('insights.more', { count: Math.min(SHOWN_EACH_TIME, rows.length - shown) });
  return (
    <Section title={title} note={rows.length > shown && t('insights.shown', { shown, of: rows.length })}>
      {rows.length ? (
        <Frame>{rows.slice(0, shown).map(renderRow)}</Frame>
      ) : (
        <Notice>{t(`insights.${name}.none`)}</Notice>
      )}
      {rows.length > shown && (
        <ActionButton
          kind="plain"
          icon="chevron-down"
          label={more}
          spoken={`${more}: ${title}`}
          onPress={() => setShown(shown + SHOWN_EACH_TIME)}
        />
      )}
    </Section>
  );
}

const worth = (t, { cost }) => cost && t('insights.worth', { amount: formatMoney(cost) });

function PlaceRow({ place, ...row }) {
  const navigation = useNavigation();
  return (
    <Row
      letters={place.label}
      title={itemTitle(place.item)}
      caption={placeName(place)}
      onPress={() => navigation.navigate('Compartment', { id: place.compartment_id })}
      {...row}
    />
  );
}

export function CoverRow({ place }) {
  const { t } = useTranslation();
  const { cover_days: count } = place;
  const tone = count < PAR_DAYS ? 'warning' : 'action';
  const figure = (
    <Figure amount={count} unit={t('insights.days', { count })} tone={count < PAR_DAYS ? tone : undefined} />
  );
  return (
    <PlaceRow place={place} tone={tone} trailing={figure}>
      <Text variant="caption">
        {t('insights.cover.usable', { amount: formatQuantity(place.quantity, place.item) })}
      </Text>
      <LevelBar value={count} max={FULL_BAR_DAYS} mark={PAR_DAYS} tone={tone} />
    </PlaceRow>
  );
}

export function UnusedLotRow({ lot }) {
  const { t } = useTranslation();
  return (
    <PlaceRow place={lot} tone="warning" trailing={<Figure {...quantityParts(lot.unused, lot.item)} />}>
      <Text variant="caption">
        {dotted(t(lot.lot ? 'common.stock.lot' : 'common.stock.noLot', { lot: lot.lot }), worth(t, lot))}
      </Text>
      <Text variant="note" tone="warning">
        {t('insights.expiring.on', { day: formatDay(lot.expiry) })}
      </Text>
    </PlaceRow>
  );
}

export function IdleRow({ place }) {
  const { t } = useTranslation();
  return (
    <PlaceRow
      place={place}
      tone="neutral"
      trailing={<Figure {...quantityParts(place.quantity, place.item)} />}
    >
      <Text variant="caption">
        {dotted(t('insights.idle.since', { count: place.idle_days }), worth(t, place))}
      </Text>
    </PlaceRow>
  );
}
