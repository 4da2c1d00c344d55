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
import { levelsParts, levelsText } from './orderText';

/** Why the suggested figure is what it is. */
function Reasons({ suggestion }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'orders.why' });
  const amount = (quantity) => quantityParts(quantity, suggestion.item).amount;
  const reasons = [
    ['expired', suggestion.expired, 'danger'],
    ['blocked', suggestion.blocked, 'danger'],
    ['onOrder', suggestion.on_order, 'action'],
    ['inDraft', suggestion.in_draft, 'warning'],
    ['elsewhere', suggestion.elsewhere, 'neutral'],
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

function Levels({ levels, item }) {
  const { t } = useTranslation();
  if (!levels) return <Text variant="caption">{levelsText(t, levels, item)}</Text>;
  const { usable, par_level: par, max_level: max } = levels;
  const [left, limits] = levelsParts(t, levels, item);
  return (
    <>
      <Text variant="note">{left}</Text>
      <LevelBar value={usable} max={max} mark={par} tone={usable < par ? 'warning' : 'action'} />
      <Text variant="caption">{limits}</Text>
    </>
  );
}

/** A line from `useOrderLines`, beside the stock that it would replenish. With no `onChange` it is only read. */
export function LineEditor({ line, onChange }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'orders.line' });
  const styles = useStyles();
  const { item, suggestion, startQty } = line;
  const wardLevels = useWardLevels(item.id);
  const title = itemTitle(item);
  const leftOut = line.value === 0;
  return (
    <Panel gap="sm">
      <Inline gap="xs" align="flex-start">
        <Stack grow gap="none">
          <Text variant="heading" tone={leftOut ? 'muted' : 'text'}>
            {title}
          </Text>
          {Boolean(item.form) && <Text variant="caption">{item.form}</Text>}
        </Stack>
        {onChange && (!leftOut || startQty > 0) && (
          <Stack style={styles.corner}>
            <RoundButton
              kind="plain"
              icon={leftOut ? 'arrow-undo-outline' : 'close'}
              label={t(leftOut ? 'putBack' : 'remove', { item: title })}
              onPress={() => onChange(leftOut ? quantityParts(startQty, item).amount : '0')}
            />
          </Stack>
        )}
      </Inline>
      <Inline wrap>
        <Stack gap="xxs" style={styles.levels}>
          <Levels levels={suggestion ?? wardLevels} item={item} />
        </Stack>
        {onChange ? (
          <Stack style={styles.amount}>
            <QuantityField
              unlabelled
              allowZero
              showErrors
              item={item}
              label={title}
              value={line.text}
              onChange={onChange}
            />
          </Stack>
        ) : (
          <Figure {...quantityParts(line.value, item)} />
        )}
      </Inline>
      <Inline wrap gap="xs">
        <RestrictedPill item={item} />
        {!item.active && <Pill tone="danger" label={t('inactive')} />}
        {suggestion && <Reasons suggestion={suggestion} />}
        {leftOut && startQty > 0 && <Pill label={t('leftOut')} />}
      </Inline>
    </Panel>
  );
}

const useStyles = makeStyles(({ isNarrow, space, size }) => ({
  corner: { marginTop: -space.md, marginRight: -space.md },
  levels: { flexGrow: 1, flexShrink: 1, flexBasis: isNarrow ? '100%' : size.touch * 2 },
  amount: { flexGrow: isNarrow ? 1 : 0, maxWidth: '100%' },
}));
