import { isLow, isUsable, itemTitle, quantityParts, usableQuantity } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../utils/wording';
import {
  Figure,
  Inline,
  LevelBar,
  LotFlag,
  MOST_LETTERS,
  Panel,
  Pill,
  RestrictedPill,
  Row,
  Stack,
  Strong,
  Text,
} from '../common';

export const lotName = (t, { lot }) => (lot ? t('common.stock.lot', { lot }) : t('common.stock.noLot'));

const toneOf = (item) => (item.restricted ? 'restricted' : 'action');

/** A compartment's label and item beside a `quantity` of it, with its children as the caption. */
export function ShelfRow({ compartment: { item, label }, quantity, children, ...row }) {
  return (
    <Row
      {...row}
      letters={label}
      tone={toneOf(item)}
      title={itemTitle(item)}
      trailing={<Figure variant="figure" {...quantityParts(quantity, item)} />}
    >
      <Text variant="caption">
        {label.length > MOST_LETTERS && <Strong>{`${label} · `}</Strong>}
        {children}
      </Text>
    </Row>
  );
}

/** A compartment's item and usable stock, over a bar that sets it against par and max. */
export function StockLevel({ compartment, today }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'storage' });
  const { item, waiting, par_level: par, max_level: max } = compartment;
  const usable = usableQuantity(compartment.lots, today);
  const low = isLow(compartment, today);
  const levels = t('levels', { par: quantityParts(par, item).amount, max: quantityParts(max, item).amount });
  return (
    <Stack gap="sm">
      <ShelfRow bare compartment={compartment} quantity={usable}>
        {dotted(item.form, levels)}
        {low && <Strong tone="warning">{` ·\u00a0${t('low')}`}</Strong>}
      </ShelfRow>
      <LevelBar value={usable} max={max} mark={par} tone={low ? 'warning' : toneOf(item)} />
      {(item.restricted || waiting || !item.active) && (
        <Inline wrap gap="xs">
          <RestrictedPill item={item} />
          {waiting && <Pill tone="warning" icon="cloud-upload" label={t('waiting')} />}
          {!item.active && <Pill label={t('inactive')} />}
        </Inline>
      )}
    </Stack>
  );
}

export function CompartmentCard({ compartment, today, onPress }) {
  const { t } = useTranslation();
  const { item, lots } = compartment;
  return (
    <Panel gap="sm" onPress={onPress}>
      <StockLevel compartment={compartment} today={today} />
      {lots.some((lot) => lot.lot || lot.expiry) &&
        lots.map((lot) => (
          <Inline key={lot.id} wrap spread gap="xs">
            <Text variant="caption" tone={isUsable(lot, today) ? undefined : 'danger'}>
              {dotted(lotName(t, lot), quantityParts(lot.quantity, item).amount)}
            </Text>
            <LotFlag lot={lot} today={today} />
          </Inline>
        ))}
    </Panel>
  );
}
