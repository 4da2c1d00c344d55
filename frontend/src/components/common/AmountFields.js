import {
  formatDose,
  MAX_QUANTITY,
  measureOf,
  quantityParts,
  readDecimal,
  readQuantity,
} from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { makeStyles } from '../../theme';
import { Choices } from './Choices';
import { Inline, Stack } from './Layout';
import { RoundButton } from './RoundButton';
import { Text } from './Text';
import { FieldBox, Labelled } from './TextField';

const NUMERIC = { inputMode: 'decimal', lettering: 'amount', selectTextOnFocus: true, maxLength: 40 };

/** A label beside its control, and beneath them what is wrong with the amount that was `read`. */
function AmountRow({ label, unlabelled, caption, read, onChange, error, showErrors, allowZero, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const problem = read.problem ?? (Number(read.value) === 0 && !allowZero ? 'zero' : null);
  // Blank and "0" are also how every amount starts, so they wait until the user tries to save.
  const shown = problem && (showErrors || !['empty', 'zero'].includes(problem));
  const words = shown ? t(`common.number.${problem}`, { step: read.step }) : null;
  return (
    <Stack gap="none">
      <Labelled error={words ?? error}>
        <Inline wrap gap="sm">
          {!unlabelled && (
            <Stack gap="none" style={styles.words}>
              <Text variant="heading">{label}</Text>
              {Boolean(caption) && <Text variant="caption">{caption}</Text>}
            </Stack>
          )}
          {children}
        </Inline>
      </Labelled>
      {read.readings && (
        <Choices
          unlabelled
          label={words}
          options={read.readings.map((value) => ({ value, label: value }))}
          onChange={onChange}
        />
      )}
    </Stack>
  );
}

/**
 * An amount of an `item`, as text that `readQuantity` reads. It has − and +, unless it is `plain` or the item
 * is poured. `showErrors` also points out a blank or a zero.
 */
export function QuantityField({ item, value, plain, inputRef, autoFocus, onSubmit, ...row }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { label, onChange, allowZero } = row;
  const read = readQuantity(value, item);
  const box = {
    ...NUMERIC,
    ref: inputRef,
    label,
    value,
    onChange,
    autoFocus,
    onSubmitEditing: onSubmit,
    invalid: Boolean(row.error),
  };
  const quantity = read.value ?? 0;
  const stepTo = (next) => () => onChange(quantityParts(next, item).amount);
  return (
    <AmountRow {...row} read={read}>
      {plain || measureOf(item).poured ? (
        <FieldBox
          {...box}
          suffix={measureOf(item).poured && quantityParts(quantity, item).unit}
          style={styles.box}
        />
      ) : (
        <Inline gap="xs" style={styles.stepper}>
          <RoundButton
            icon="remove"
            label={t('common.fewer', { label })}
            disabled={quantity <= (allowZero ? 0 : 1)}
            onPress={stepTo(quantity - 1)}
          />
          <FieldBox {...box} align="center" style={value.length > 3 ? styles.wideCount : styles.count} />
          <RoundButton
            icon="add"
            label={t('common.more', { label })}
            disabled={quantity >= MAX_QUANTITY}
            onPress={stepTo(quantity + 1)}
          />
        </Inline>
      )}
    </AmountRow>
  );
}

/** A dose in `unit`, as text that `readDecimal` reads. */
export function DoseField({ unit, value, ...row }) {
  const styles = useStyles();
  const read = readDecimal(value);
  const suffix = formatDose(read.value ?? 0, unit).replace(/^\S+ /, '');
  return (
    <AmountRow {...row} read={read}>
      <FieldBox
        {...NUMERIC}
        label={row.label}
        value={value}
        onChange={row.onChange}
        invalid={Boolean(row.error)}
        suffix={suffix}
        style={suffix.length > 4 ? styles.wideBox : styles.box}
      />
    </AmountRow>
  );
}

const useStyles = makeStyles(({ isNarrow, space, size }) => {
  // On a narrow screen the control goes under its label, and fills the line.
  const flexGrow = isNarrow ? 1 : 0;
  return {
    words: { flexGrow: 1, flexShrink: 1, flexBasis: isNarrow ? '100%' : size.touch * 2 },
    stepper: { flexGrow },
    count: { flexGrow, width: size.touch + space.lg },
    wideCount: { flexGrow, width: size.touch * 2 },
    box: { flexGrow, width: size.touch * 3 + space.xl },
    wideBox: { flexGrow, width: size.touch * 4 + space.lg },
  };
});
