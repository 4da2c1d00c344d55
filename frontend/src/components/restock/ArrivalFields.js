import {
  BOX,
  formatQuantity,
  isWholePackCode,
  measureOf,
  needsLot,
  quantityParts,
  readArrival,
} from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/clock';
import { capitalised } from '../../utils/wording';
import { Choices, DayField, Labelled, Notice, QuantityField, Stack, Strong, TextField } from '../common';

const useWords = () => useTranslation(undefined, { keyPrefix: 'storage.arrival' }).t;

/** Neither a bottle nor a carton of boxes is called a box. */
const wordingFor = (item) => (measureOf(item).poured || /^box/i.test(item.unit) ? 'pack' : undefined);

function BoxCount({ item, value, change, total, showErrors, error }) {
  const t = useWords();
  const context = wordingFor(item);
  const amount = (quantity) => quantityParts(quantity, item).amount;
  const due = total.problem === 'too_large' || (showErrors && total.problem === 'empty');
  return (
    <Labelled error={due ? t(`total.${total.problem}`) : error}>
      <Stack>
        <QuantityField
          allowZero
          item={BOX}
          label={t('boxes', { context })}
          caption={t('each', { quantity: formatQuantity(value.packSize, item) })}
          value={value.boxes}
          onChange={(boxes) => change({ boxes })}
        />
        <QuantityField
          allowZero
          item={item}
          label={t('loose')}
          caption={t('looseCaption', { context })}
          value={value.loose}
          onChange={(loose) => change({ loose })}
        />
        {total.boxes > 0 && (
          <Notice tone="action" icon="calculator">
            {t(total.loose ? 'sumWithLoose' : 'sum', {
              boxes: total.boxes,
              size: amount(value.packSize),
              loose: amount(total.loose),
            })}
            <Strong tone="action">{formatQuantity(total.quantity, item)}</Strong>
          </Notice>
        )}
      </Stack>
    </Labelled>
  );
}

/**
 * Lot, expiry and quantity of stock that is coming in. `value` starts as `typedArrival(scan)`, and `readArrival` reads it.
 * The item's `barcodes` offer its pack sizes, `errors` are a refusal's fields, and `onScan` gets a code typed into the lot.
 */
export function ArrivalFields({ item, barcodes = [], value, onChange, onScan, showErrors, errors = {} }) {
  const t = useWords();
  const { total, problems } = readArrival(value, item, useToday());
  const change = (changes) => onChange({ ...value, ...changes });
  const units = capitalised(quantityParts(2, item).unit);
  const singly = measureOf(item).poured ? measureOf(item).name : units;
  const sizes = [...new Set([1, value.packSize, ...barcodes.map((barcode) => barcode.pack_size)])].sort(
    (a, b) => a - b,
  );
  const sizeName = (size) =>
    size === 1
      ? singly
      : t('sizeOf', { context: wordingFor(item), amount: size, quantity: formatQuantity(size, item) });

  return (
    <Stack>
      <TextField
        label={t('lot')}
        optional={!needsLot(item)}
        icon="pricetag-outline"
        autoCapitalize="characters"
        maxLength={200}
        value={value.lot}
        onChange={(lot) => change({ lot })}
        onSubmitEditing={({ nativeEvent: { text } }) => isWholePackCode(text) && onScan?.(text)}
        error={(showErrors && problems.lot && t(`lotProblem.${problems.lot}`)) || errors.lot}
      />
      <DayField
        label={t('expiry')}
        optional={!needsLot(item)}
        value={value.expiry}
        onChange={(expiry) => change({ expiry })}
        showErrors={showErrors}
        error={errors.expiry}
      />
      {sizes.length > 1 && (
        <Choices
          label={t('countIn')}
          options={sizes.map((size) => ({ value: size, label: sizeName(size) }))}
          value={value.packSize}
          onChange={(packSize) => change({ packSize })}
        />
      )}
      {value.packSize > 1 ? (
        <BoxCount
          item={item}
          value={value}
          change={change}
          total={total}
          showErrors={showErrors}
          error={errors.quantity}
        />
      ) : (
        <QuantityField
          item={item}
          label={t('quantity')}
          caption={!measureOf(item).poured && units}
          value={value.loose}
          onChange={(loose) => change({ loose })}
          showErrors={showErrors}
          error={errors.quantity}
        />
      )}
    </Stack>
  );
}
