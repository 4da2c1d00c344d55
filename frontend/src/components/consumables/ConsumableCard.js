import { useNavigation } from '@react-navigation/native';
import { formatQuantity, itemTitle, needsPatient, totalQuantity, usableLots } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { ActionButton, Inline, Notice, Panel, Text } from '../common';
import { StockLevel } from '../storage/CompartmentCard';
import { useTakeOne } from './useTakeOne';

/** Whatever a tap can add or remove goes beneath the buttons, so that Take one stays under the thumb. */
export function ConsumableCard({ compartment, about, today }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'consumables' });
  const navigation = useNavigation();
  const { take, undo, count, saving } = useTakeOne(compartment);
  const { item } = compartment;
  const lots = usableLots(compartment.lots, today);
  const [first, second] = lots;
  const unusable = compartment.quantity - totalQuantity(lots);
  const button = (key) => ({ label: t(key), spoken: `${t(key)}: ${itemTitle(item)}` });
  const open = (screen) => () => navigation.navigate(screen, { compartmentId: compartment.id });
  return (
    <Panel gap="sm">
      <StockLevel compartment={{ ...compartment, waiting: false }} today={today} about={about} />
      <Inline gap="sm" spread wrap>
        {count > 0 ? (
          <Inline gap="xs">
            <Text variant="label" tone={saving ? 'muted' : 'success'} role="status" aria-live="polite">
              {t(saving ? 'taking' : 'took', { count })}
            </Text>
            <ActionButton kind="plain" {...button('undo')} onPress={undo} />
          </Inline>
        ) : (
          <ActionButton kind="plain" {...button('restock')} onPress={open('Restock')} />
        )}
        {needsPatient(item) ? (
          <ActionButton kind="soft" {...button('dispense')} disabled={!first} onPress={open('Dispense')} />
        ) : (
          <ActionButton kind="soft" {...button('take')} disabled={!first} onPress={take} />
        )}
      </Inline>
      {second && first.lot && <Notice>{t('takeFirst', first)}</Notice>}
      {unusable > 0 && (
        <Notice tone="danger" action={{ ...button('waste'), onPress: open('WasteStock') }}>
          {t('unusable', { quantity: formatQuantity(unusable, item) })}
        </Notice>
      )}
      {compartment.waiting && (
        <Notice tone="warning" icon="cloud-upload">
          {t('waiting')}
        </Notice>
      )}
    </Panel>
  );
}
