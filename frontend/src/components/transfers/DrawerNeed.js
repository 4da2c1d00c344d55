import { formatQuantity, itemTitle, quantityParts, totalQuantity } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../utils/wording';
import { Disc, Inline, LevelBar, Notice, Panel, RestrictedPill, Stack, Text } from '../common';
import { placeName } from '../stock/ItemIdentity';
import { LotAmount } from './LotAmount';

/** One of a cart's compartments from `planTopUp`, with the `moves` that fill it. */
export function DrawerNeed({ need: { compartment, usable, short }, moves }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'transfers.topUp' });
  const { item, par_level: par, max_level: max } = compartment;
  const amount = (quantity) => quantityParts(quantity, item).amount;
  const after = usable + totalQuantity(moves);
  const tone = after < par ? 'warning' : 'action';
  return (
    <Panel>
      <Inline>
        <Disc text={compartment.label} tone={item.restricted ? 'restricted' : 'action'} />
        <Stack grow gap="xxs">
          <Text variant="heading">{itemTitle(item)}</Text>
          <Text variant="caption">
            {dotted(item.form, t('levels', { par: amount(par), max: amount(max) }))}
          </Text>
          <RestrictedPill item={item} />
        </Stack>
      </Inline>
      <Stack gap="xs">
        <LevelBar value={after} max={max} mark={par} tone={tone} />
        <Text variant="note" tone={tone}>
          {t(after > usable ? 'rises' : 'stays', {
            label: compartment.label,
            before: amount(usable),
            after: formatQuantity(after, item),
          })}
        </Text>
      </Stack>
      {moves.map((move) => (
        <LotAmount key={move.key} move={move} caption={placeName(move.from)} />
      ))}
      {compartment.quantity > usable && (
        <Notice tone="danger">
          {t('takeOut', { quantity: formatQuantity(compartment.quantity - usable, item) })}
        </Notice>
      )}
      {short > 0 && (
        <Notice tone={after < par ? 'warning' : 'neutral'}>
          {t(moves.length ? 'noMoreSpare' : 'noSource')}
        </Notice>
      )}
    </Panel>
  );
}
