import { useNavigation } from '@react-navigation/native';
import { isLow, itemTitle, needsPatient, quantityParts, usableLots, usableQuantity } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../utils/wording';
import { ActionButton, Disc, Figure, Inline, LevelBar, Panel, Stack, Text } from '../common';
import { useTakeOne } from './useTakeOne';

export function ConsumableCard({ compartment, today }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'consumables' });
  const navigation = useNavigation();
  const { take, undo, count, saving } = useTakeOne(compartment);
  const { item } = compartment;
  const usable = usableQuantity(compartment.lots, today);
  const [first, second] = usableLots(compartment.lots, today);
  const button = (key) => ({ label: t(key), spoken: `${t(key)}: ${itemTitle(item)}` });
  const open = (screen) => () => navigation.navigate(screen, { compartmentId: compartment.id });
  return (
    <Panel>
      <Inline>
        <Disc text={compartment.label} />
        <Stack grow gap="none">
          <Text variant="heading">{itemTitle(item)}</Text>
          <Text variant="caption">{dotted(item.form)}</Text>
        </Stack>
        <Figure {...quantityParts(usable, item)} />
      </Inline>
      <LevelBar
        value={usable}
        max={compartment.max_level}
        mark={compartment.par_level}
        tone={isLow(compartment, today) ? 'warning' : 'action'}
      />
      {second && first.lot && <Text variant="note">{t('takeFirst', first)}</Text>}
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
    </Panel>
  );
}
