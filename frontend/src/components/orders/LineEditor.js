import { itemTitle, quantityParts } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useWardLevels } from '../../hooks/orders';
import { makeStyles } from '../../theme';
import {
  Figure,
  Inline,
  LevelBar,
  Panel,
  Pill,
  QuantityField,
  RestrictedPill,
  RoundButton,
  Stack,
  Text,
} from '../common';
import { levelsText } from './orderText';

/** Why the suggested figure is what it is. */
function Reasons({ suggestion, wardLevels }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'orders.why' });
  const amount = (quantity) => quantityParts(quantity, suggestion.item).amount;
  const reasons = [
    ['expired', suggestion.expired, 'danger'],
    ['blocked', suggestion.blocked, 'danger'],
    ['onOrder', suggestion.on_order, 'action'],
    ['inDraft', suggestion.in_draft, 'warning'],
    ['elsewhere', wardLevels?.usable - suggestion.usable, 'neutral'],
  ];
  return reasons
    .filter(([, quantity]) => quantity > 0)
    .map(([reason, quantity, tone]) => (
      <Pill
        key={reason}
        tone={tone}
        label={t(reason, { amount: amount(quantity), needed: amount(suggestion.qty) })}
      />
    ));
}

/** A line from `useOrderLines`, over the stock that it would replenish. With no `onChange` it is only read. */
export function LineEditor({ line, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { item, suggestion } = line;
  const wardLevels = useWardLevels(item.id);
  const levels = suggestion ?? wardLevels;
  const title = itemTitle(item);
  const leftOut = line.value === 0;
  return (
    <Panel gap="sm">
      {onChange ? (
        <QuantityField
          allowZero
          showErrors
          item={item}
          label={title}
          caption={item.form}
          value={line.text}
          onChange={onChange}
        />
      ) : (
        <Inline>
          <Stack grow gap="none">
            <Text variant="heading">{title}</Text>
            <Text variant="caption">{item.form}</Text>
          </Stack>
          <Figure {...quantityParts(line.value, item)} />
        </Inline>
      )}
      {levels && (
        <LevelBar
          value={levels.usable}
          max={levels.max_level}
          mark={levels.par_level}
          tone={levels.usable < levels.par_level ? 'warning' : 'action'}
        />
      )}
      <Inline gap="xs" align="flex-end">
        <Stack grow gap="xs">
          <Text variant="caption">{levelsText(t, levels, item)}</Text>
          <Inline wrap gap="xs">
            <RestrictedPill item={item} />
            {!item.active && <Pill tone="danger" label={t('orders.line.inactive')} />}
            {suggestion && <Reasons suggestion={suggestion} wardLevels={wardLevels} />}
            {leftOut && line.startQty > 0 && <Pill label={t('orders.line.leftOut')} />}
          </Inline>
        </Stack>
        {onChange && (!leftOut || line.startQty > 0) && (
          <Stack style={styles.corner}>
            <RoundButton
              kind="plain"
              icon={leftOut ? 'arrow-undo-outline' : 'trash-outline'}
              label={t(leftOut ? 'orders.line.putBack' : 'orders.line.remove', { item: title })}
              onPress={() => onChange(leftOut ? quantityParts(line.startQty, item).amount : '0')}
            />
          </Stack>
        )}
      </Inline>
    </Panel>
  );
}

const useStyles = makeStyles(({ space }) => ({ corner: { marginVertical: -space.md } }));
