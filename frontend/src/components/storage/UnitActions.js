import { useNavigation } from '@react-navigation/native';
import { isLow } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { ActionTiles, Notice } from '../common';
import { UnitHandover } from '../counts/HandoverStatus';

export function UnitActions({ unit, today }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'storage' });
  const navigation = useNavigation();
  const open = (screen) => () => navigation.push(screen, { unitId: unit.id });
  const tile = (action, icon, screen) => ({ icon, label: t(`actions.${action}`), onPress: open(screen) });
  const count = unit.compartments.filter((compartment) => isLow(compartment, today)).length;
  return (
    <>
      <ActionTiles
        actions={[
          unit.type === 'consumables'
            ? tile('take', 'hand-right', 'Consumables')
            : tile('dispense', 'medkit', 'Dispense'),
          tile('restock', 'download', 'Restock'),
          tile('count', 'clipboard', 'Count'),
          tile('labels', 'qr-code', 'Labels'),
        ]}
      />
      <UnitHandover unitId={unit.id} />
      {unit.type === 'med_cart' && (
        <Notice
          tone={count ? 'warning' : 'action'}
          icon="swap-horizontal"
          title={t('unit.topUp')}
          onPress={open('TopUp')}
        >
          {count ? t('unit.topUpNeeded', { count }) : t('unit.topUpFull')}
        </Notice>
      )}
    </>
  );
}
