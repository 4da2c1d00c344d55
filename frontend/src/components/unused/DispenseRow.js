import { useNavigation } from '@react-navigation/native';
import { formatAccounted, itemTitle, quantityParts, totalQuantity } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useTimeText } from '../../hooks/timeText';
import { dotted, shortName } from '../../utils/wording';
import { Figure, Inline, Pill, Row, Text } from '../common';

export const quantityTaken = ({ entries }) =>
  totalQuantity(entries.filter((entry) => entry.type === 'dispense'));

function getIcon(dispense) {
  if (dispense.open_dose !== '0') return 'hourglass';
  if (dispense.restricted) return 'shield-checkmark';
  return dispense.iv_id ? 'water' : 'medkit';
}

/** A dispense, with what became of it, that opens its return or waste. `now` keeps an open dose's age ticking. */
export function DispenseRow({ dispense, now, withPatient = true }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'unused.row' });
  const navigation = useNavigation();
  const { when, duration } = useTimeText();
  const { item, account, patient, open_dose: open, occurred_at: at } = dispense;
  const isOpen = open !== '0';
  const told = (key, amount, more) => t(key, { amount: formatAccounted(amount, item), ...more });
  const pills = [
    isOpen && { tone: 'restricted', label: told('open', open, { age: duration(now - new Date(at)) }) },
    isOpen && account.spare === '0' && { tone: 'restricted', label: t('unsigned') },
    account.wasted !== '0' && { label: told('wasted', account.wasted) },
    account.returned !== '0' && { label: told('returned', account.returned) },
    dispense.waiting && { tone: 'warning', icon: 'cloud-upload', label: t('waiting') },
  ].filter(Boolean);
  return (
    <Row
      icon={getIcon(dispense)}
      tone={dispense.restricted ? 'restricted' : 'action'}
      title={itemTitle(item)}
      trailing={<Figure variant="heading" {...quantityParts(quantityTaken(dispense), item)} />}
      caption={withPatient && patient && t('patient', patient)}
      onPress={() => navigation.navigate('Unused', { dispenseId: dispense.dispense_id })}
    >
      <Text variant="caption">{dotted(when(at), shortName(dispense.user_name))}</Text>
      {pills.length > 0 && (
        <Inline wrap gap="xs">
          {pills.map((pill) => (
            <Pill key={pill.label} {...pill} />
          ))}
        </Inline>
      )}
    </Row>
  );
}
