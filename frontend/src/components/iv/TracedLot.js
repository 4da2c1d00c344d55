import { useNavigation } from '@react-navigation/native';
import { formatQuantity, isManager, quantityParts, totalQuantity } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/clock';
import { useUser, useWard } from '../../hooks/session';
import { useTimeText } from '../../hooks/timeText';
import { dotted } from '../../utils/wording';
import {
  ActionButton,
  Figure,
  Inline,
  LotFlag,
  Notice,
  Panel,
  Row,
  RowGroup,
  Section,
  Stack,
  Text,
} from '../common';
import { ItemHeading, placeName } from '../stock/ItemIdentity';
import { LotUses } from './TraceRows';

const useWords = () => useTranslation(undefined, { keyPrefix: 'iv.trace' }).t;

function OutOfSight({ lot: { hidden, item } }) {
  const t = useWords();
  const found = [
    hidden.bags && t('bags', { count: hidden.bags }),
    hidden.dispenses && t('dispenses', { count: hidden.dispenses }),
    hidden.stock && t('inStock', { quantity: formatQuantity(hidden.stock, item) }),
  ].filter(Boolean);
  if (!found.length) return null;
  return (
    <Notice tone="warning" icon="eye-off">
      {t('hidden', { found: found.join(', ') })}
    </Notice>
  );
}

/** Opens the compartment, or its waste form if `isHeld`. Only the active ward's stock can be opened. */
function StockLotRow({ stockLot, item, isHeld }) {
  const t = useWords();
  const navigation = useNavigation();
  const isOnActiveWard = stockLot.ward_id === useWard().id;
  const { compartment_id: compartmentId, stock_lot_id: stockLotId, compartment_label: label } = stockLot;

  function openStock() {
    if (isHeld) navigation.navigate('WasteStock', { compartmentId, stockLotId });
    else navigation.navigate('Compartment', { id: compartmentId });
  }
  return (
    <Row
      letters={label}
      title={placeName({ ...stockLot, label })}
      caption={stockLot.ward_name}
      trailing={<Figure {...quantityParts(stockLot.quantity, item)} />}
      onPress={isOnActiveWard ? openStock : undefined}
    >
      {isHeld && (
        <Text variant="note" tone={isOnActiveWard ? 'action' : 'muted'}>
          {t(isOnActiveWard ? 'wasteHere' : 'wasteElsewhere')}
        </Text>
      )}
    </Row>
  );
}

/** One product's lot: its hold, who it went to, and where the rest is. */
export function TracedLot({ lot, onHold }) {
  const t = useWords();
  const user = useUser();
  const today = useToday();
  const { when } = useTimeText();
  const { item, hold, stock } = lot;
  return (
    <Stack gap="xs">
      <Panel>
        <ItemHeading item={item} />
        <Inline wrap spread gap="xs">
          <Text variant="label">{t('lot', { lot: lot.lot })}</Text>
          <LotFlag lot={{ expiry: lot.expiry }} today={today} />
        </Inline>
        {hold && (
          <Notice tone="danger" icon="hand-left" title={t('onHold')}>
            {[hold.reason, dotted(when(hold.placed_at), hold.placed_by_name)].join('\n')}
          </Notice>
        )}
        <OutOfSight lot={lot} />
        {isManager(user) && (
          <ActionButton
            kind="soft"
            tone={hold ? 'action' : 'danger'}
            icon={hold ? undefined : 'hand-left'}
            label={t(hold ? 'lift' : 'hold')}
            onPress={onHold}
          />
        )}
      </Panel>
      <Section title={t('wentTo')} note={t('patients', { count: lot.patients })}>
        {lot.bags + lot.dispenses ? <LotUses lot={lot} /> : <Notice>{t('noUses')}</Notice>}
      </Section>
      <Section title={t('stocked')} note={formatQuantity(totalQuantity(stock), item)}>
        {stock.length ? (
          <RowGroup>
            {stock.map((share) => (
              <StockLotRow key={share.stock_lot_id} stockLot={share} item={item} isHeld={Boolean(hold)} />
            ))}
          </RowGroup>
        ) : (
          <Notice>{t('noStock')}</Notice>
        )}
      </Section>
    </Stack>
  );
}
