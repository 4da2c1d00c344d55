import { isDue, isExpired, isUsable, itemTitle, sortLots } from '@twinlatch/rules';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  Inline,
  LotFlag,
  QueryList,
  RestrictedPill,
  RowGroup,
  Screen,
  Stack,
} from '../../components/common';
import { lotName, ShelfRow } from '../../components/storage/CompartmentCard';
import { useToday } from '../../hooks/clock';
import { useShownStock } from '../../hooks/storage';
import { makeStyles } from '../../theme';

/** Soonest first. A lot is `movable` if it can still be used and the ward keeps its item somewhere else too. */
function dueLots(compartments, today) {
  const keptElsewhere = ({ id, item_id: itemId }) =>
    compartments.some((other) => other.item_id === itemId && other.id !== id);
  return sortLots(
    compartments.flatMap((compartment) =>
      compartment.lots
        .filter((lot) => isDue(lot, today))
        .map((lot) => ({ ...lot, compartment, movable: isUsable(lot, today) && keptElsewhere(compartment) })),
    ),
  );
}

function DueLot({ lot, today, navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { compartment } = lot;
  const { item } = compartment;
  const remedy = (name, icon, screen) => {
    const action = t(`storage.actions.${name}`);
    return (
      <ActionButton
        kind="plain"
        icon={icon}
        label={action}
        spoken={t('storage.actionOn', { action, what: `${itemTitle(item)}, ${lotName(t, lot)}` })}
        onPress={() => navigation.push(screen, { compartmentId: compartment.id, stockLotId: lot.id })}
      />
    );
  };
  return (
    <RowGroup>
      <ShelfRow
        compartment={compartment}
        quantity={lot.quantity}
        pills={<RestrictedPill item={item} />}
        onPress={() => navigation.push('Compartment', { id: compartment.id })}
      >
        {`${compartment.unit_name}\n${lotName(t, lot)}`}
      </ShelfRow>
      <Inline wrap gap="none" style={styles.remedies}>
        <Stack style={styles.flag}>
          <LotFlag lot={lot} today={today} />
        </Stack>
        {lot.movable && remedy('transfer', 'swap-horizontal', 'Transfer')}
        {remedy('waste', 'trash-outline', 'WasteStock')}
      </Inline>
    </RowGroup>
  );
}

export function ExpiringScreen({ navigation }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'storage.expiring' });
  const today = useToday();
  const stock = useShownStock();
  const rows = useMemo(() => stock.data && dueLots(stock.data.compartments, today), [stock.data, today]);
  return (
    <Screen scroll={false} title={t('title')} subtitle={t('subtitle')}>
      <QueryList
        apart
        query={stock}
        rows={rows}
        headingOf={(lot) => t(isExpired(lot, today) ? 'expired' : 'soon')}
        empty={{ icon: 'checkmark', tone: 'success', title: t('emptyTitle'), message: t('emptyMessage') }}
        renderRow={(lot) => <DueLot lot={lot} today={today} navigation={navigation} />}
      />
    </Screen>
  );
}

const useStyles = makeStyles(({ space, size }) => ({
  remedies: { paddingLeft: space.lg, paddingRight: space.sm },
  flag: { flexGrow: 1, minHeight: size.touch, justifyContent: 'center' },
}));
