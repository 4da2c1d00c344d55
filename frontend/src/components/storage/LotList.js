import { useNavigation } from '@react-navigation/native';
import { formatDay, formatQuantity, isManager, isUsable, itemTitle, quantityParts } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/session';
import { dotted } from '../../utils/wording';
import { Figure, Icon, Inline, LotFlag, Row, RowGroup, Sheet, Text } from '../common';
import { lotName } from './CompartmentCard';

function LotActions({ compartment, lot, today, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const place = { compartmentId: compartment.id, stockLotId: lot.id };
  const action = (name, icon, screen, params) => (
    <Row
      icon={icon}
      title={t(`storage.lot.${name}`)}
      onPress={() => {
        onClose();
        navigation.push(screen, params);
      }}
    />
  );
  return (
    <Sheet visible title={lotName(t, lot)} onClose={onClose}>
      <Text tone="muted">
        {dotted(
          itemTitle(compartment.item),
          formatQuantity(lot.quantity, compartment.item),
          lot.expiry && formatDay(lot.expiry),
        )}
      </Text>
      <RowGroup>
        {action('waste', 'trash', 'WasteStock', place)}
        {isUsable(lot, today) && action('transfer', 'swap-horizontal', 'Transfer', place)}
        {Boolean(lot.lot) && action('trace', 'git-network', 'Trace', { lot: lot.lot })}
        {isManager(useUser()) && action('mend', 'create', 'MendLot', place)}
      </RowGroup>
    </Sheet>
  );
}

/** A compartment's lots. Pressing one offers what can be done with it. */
export function LotList({ compartment, today, readOnly }) {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState(null);
  const open = compartment.lots.find((lot) => lot.id === openId);
  return (
    <>
      <RowGroup>
        {compartment.lots.map((lot) => (
          <Row
            key={lot.id}
            title={lotName(t, lot)}
            onPress={readOnly ? undefined : () => setOpenId(lot.id)}
            trailing={
              <>
                <Figure
                  tone={isUsable(lot, today) ? undefined : 'danger'}
                  {...quantityParts(lot.quantity, compartment.item)}
                />
                {!readOnly && <Icon name="ellipsis-vertical" size="inline" />}
              </>
            }
          >
            <Inline>
              <LotFlag lot={lot} today={today} />
            </Inline>
          </Row>
        ))}
      </RowGroup>
      {open && (
        <LotActions compartment={compartment} lot={open} today={today} onClose={() => setOpenId(null)} />
      )}
    </>
  );
}
