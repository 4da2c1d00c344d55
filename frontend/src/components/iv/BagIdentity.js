import { additiveTitle, bagAlert, bagExpiry, baseTitle } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useTimeText } from '../../hooks/timeText';
import { Inline, Pill, RestrictedPill, Row, Stack, Text } from '../common';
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

/** A bag's ingredients in the order that they are said, each with its `title`: "Cefuroxime 1.5 g", "in Sodium chloride…". */
export const spokenIngredients = (t, { base, additives }) => [
  ...additives.map((additive) => ({ ...additive, title: additiveTitle(additive) })),
  {
    ...base,
    title: additives.length ? t('iv.inBase', { base: baseTitle(base.item) }) : baseTitle(base.item),
  },
];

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
  const words = {
    left: duration(Math.abs(bagExpiry(bag) - now)),
    ran: bag.started_at && duration(new Date(bag.stopped_at ?? now) - new Date(bag.started_at)),
    ended: bag.ended_at && time(bag.ended_at),
  };
  return (
    <Inline wrap gap="xs">
      {alert && <Pill {...ALERT_LOOKS[alert]} label={t(alert, words)} />}
      {!(alert && status === 'prepared') && (
        <Pill tone={STATUS_LOOKS[status].tone} label={t(bag.cancelled ? 'cancelled' : status, words)} />
      )}
      {alert !== 'waste_due' && <RestrictedPill item={bag} />}
    </Inline>
  );
}

export function BagRow({ bag, now, onPress }) {
  const { t } = useTranslation();
  const look = ALERT_LOOKS[bagAlert(bag, now)] ?? STATUS_LOOKS[bag.status];
  return (
    <Row {...look} title={bag.patient.name} caption={identityLine(t, bag.patient)} onPress={onPress}>
      <Stack gap="sm">
        <BagContents bag={bag} variant="note" />
        <BagPills bag={bag} now={now} />
      </Stack>
    </Row>
  );
}
