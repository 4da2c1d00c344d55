import { useNavigation } from '@react-navigation/native';
import { formatDay, formatQuantity } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/clock';
import { failureText } from '../../utils/failureText';
import { Choices, Inline, LotFlag, Notice, Stack, Text } from '../common';

const SKIP_REASONS = ['missing', 'damaged'];

/** Keeping the scanned pack reports every earlier lot, so all of them are named. */
function EarlierLots({ form }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'dispense.earlier' });
  const { earlierLots } = form;
  const [earliest] = earlierLots;
  const { lot: scanned, skipReason } = form.typed;
  const getLotName = ({ lot }) => lot ?? t('unnumbered');
  const values = {
    lot: getLotName(earliest),
    day: formatDay(earliest.expiry),
    lots: earlierLots.map(getLotName).join(', '),
    count: earlierLots.length,
    scanned,
  };
  const options = [
    ...earlierLots.map((lot) => ({ value: lot.id, label: t('swap', { lot: getLotName(lot) }) })),
    ...SKIP_REASONS.map((reason) => ({ value: reason, label: t(reason, values) })),
  ];

  function selectOption(value) {
    const swappedLot = earlierLots.find(({ id }) => id === value);
    form.change(
      swappedLot ? { lot: swappedLot.lot ?? undefined, skipReason: undefined } : { skipReason: value },
    );
  }

  return (
    <Stack gap="xs">
      <Notice alert tone="warning" title={t(skipReason ? 'keptTitle' : 'title', values)}>
        {t(skipReason ? 'reported' : 'message', values)}
      </Notice>
      <Choices
        unlabelled
        label={t('question')}
        options={options}
        value={skipReason}
        onChange={selectOption}
      />
    </Stack>
  );
}

/** Which packs to pick up, or why none can be taken. */
export function LotAdvice({ form, compartment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { plan, refusal, earlierLots } = form;
  const restock = {
    label: t('dispense.foundPack'),
    onPress: () => navigation.navigate('Restock', { compartmentId: compartment.id, found: 'yes' }),
  };

  return (
    <>
      {plan?.draws
        .filter((draw) => draw.lot)
        .map((draw) => (
          <Inline key={draw.id} wrap spread gap="xs">
            <Text variant="label">
              {t(plan.draws.length > 1 ? 'dispense.takePart' : 'dispense.takeLot', {
                lot: draw.lot,
                quantity: formatQuantity(draw.quantity, compartment.item),
              })}
            </Text>
            <LotFlag lot={draw} today={today} />
          </Inline>
        ))}
      {earlierLots.length > 0 && <EarlierLots form={form} />}
      {refusal?.code === 'insufficient_stock' && (
        <Notice action={restock}>{t('dispense.moreOnShelf')}</Notice>
      )}
      {refusal && !refusal.fields && refusal.code !== 'earlier_lot_first' && (
        <Notice alert tone="danger" action={refusal.code === 'lot_not_stocked' && restock}>
          {failureText(refusal)}
        </Notice>
      )}
    </>
  );
}
