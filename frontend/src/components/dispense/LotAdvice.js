import { useNavigation } from '@react-navigation/native';
import { formatDay, formatQuantity } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/clock';
import { failureText } from '../../utils/failureText';
import { Choices, Inline, LotFlag, Notice, Stack, Text } from '../common';

function EarlierLot({ form }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'dispense.earlier' });
  const { lot, expiry } = form.earlierLot;
  const { lot: scanned, skipReason } = form.typed;
  const words = { lot, scanned, day: formatDay(expiry) };
  const answer = (choice) =>
    form.change(
      choice === 'swap' ? { lot: lot ?? undefined, skipReason: undefined } : { skipReason: choice },
    );
  return (
    <Stack gap="xs">
      <Notice alert tone="warning" title={t('title', words)}>
        {t(skipReason ? 'reported' : 'message', words)}
      </Notice>
      <Choices
        unlabelled
        label={t('question')}
        options={['swap', 'missing', 'damaged'].map((value) => ({ value, label: t(value, words) }))}
        value={skipReason}
        onChange={answer}
      />
    </Stack>
  );
}

/** Which packs to pick up, or why none can be taken. */
export function LotAdvice({ form, compartment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { plan, refusal, earlierLot } = form;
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
      {earlierLot && <EarlierLot form={form} />}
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
