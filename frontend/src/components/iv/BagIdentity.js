import { bagAlert, bagExpiry, formatQuantity, recipeOf } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useTimeText } from '../../hooks/timeText';
import { Disc, Icon, Inline, Panel, Pill, RestrictedPill, Stack, Text } from '../common';
import { identityLine } from '../patients/PatientIdentity';

export const ALERT_LOOKS = {
  held: { tone: 'danger', icon: 'hand-left' },
  expired: { tone: 'danger', icon: 'close-circle' },
  expiring: { tone: 'warning', icon: 'time' },
  waste_due: { tone: 'restricted', icon: 'hourglass' },
};

const STATUS_LOOKS = {
  prepared: { tone: 'action', icon: 'water-outline' },
  running: { tone: 'success', icon: 'water' },
  completed: { tone: 'neutral', icon: 'checkmark' },
  discarded: { tone: 'neutral', icon: 'trash' },
};

/** A bag's recipe in the order that it is said: "Cefuroxime 1.5 g", "in Sodium chloride 0.9%, 100 mL". */
export function spokenIngredients(t, bag) {
  const { base, additives } = recipeOf(bag);
  const last = additives.length ? { ...base, title: t('iv.inBase', { base: base.title }) } : base;
  return [...additives, last];
}

/** "Lot CX51 · 2 vials from C5" */
export const partLine = (t, { item, lot, quantity, linked, compartment_label: place }) =>
  t(linked ? 'iv.partLinked' : 'iv.part', { lot, place, quantity: formatQuantity(quantity, item) });

export function BagContents({ bag, variant }) {
  const { t } = useTranslation();
  return (
    <Stack gap="none">
      {spokenIngredients(t, bag).map(({ title }, index) => (
        <Text key={index} variant={variant}>
          {title}
        </Text>
      ))}
    </Stack>
  );
}

/** The time running or the time to expiry, and whatever is wrong. */
export function BagPills({ bag, now }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'iv.pill' });
  const { duration, time } = useTimeText();
  const alert = bagAlert(bag, now);
  const { status } = bag;
  const state = alert && status === 'prepared' ? 'notHung' : status;
  const words = {
    left: duration(Math.abs(bagExpiry(bag) - now)),
    ran: bag.started_at && duration(new Date(bag.stopped_at ?? now) - new Date(bag.started_at)),
    ended: bag.ended_at && time(bag.ended_at),
  };
  return (
    <Inline wrap gap="xs">
      {alert && <Pill {...ALERT_LOOKS[alert]} label={t(alert, words)} />}
      <Pill tone={STATUS_LOOKS[status].tone} label={t(bag.cancelled ? 'cancelled' : state, words)} />
      {alert !== 'waste_due' && <RestrictedPill item={bag} />}
    </Inline>
  );
}

export function BagPanel({ bag, now, onPress }) {
  const { t } = useTranslation();
  return (
    <Panel gap="sm" onPress={onPress}>
      <Inline>
        <Disc {...(ALERT_LOOKS[bagAlert(bag, now)] ?? STATUS_LOOKS[bag.status])} />
        <Stack grow gap="none">
          <Text variant="heading">{bag.patient.name}</Text>
          <Text variant="caption">{identityLine(t, bag.patient)}</Text>
        </Stack>
        <Icon name="chevron-forward" size="inline" />
      </Inline>
      <BagContents bag={bag} />
      <BagPills bag={bag} now={now} />
    </Panel>
  );
}
