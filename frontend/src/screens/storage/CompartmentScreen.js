import { formatQuantity, isManager, needsPatient, usableQuantity } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { ActionTiles, Loaded, Notice, Panel, Row, RowGroup, Screen, Section } from '../../components/common';
import { RecentEntries } from '../../components/entries/EntryList';
import { StockLevel } from '../../components/storage/CompartmentCard';
import { LotList } from '../../components/storage/LotList';
import { useToday } from '../../hooks/clock';
import { useUser, useWard } from '../../hooks/session';
import { useCompartment } from '../../hooks/storage';

const useWords = () => useTranslation(undefined, { keyPrefix: 'storage' }).t;

function CompartmentDetail({ compartment, inUse, navigation }) {
  const t = useWords();
  const today = useToday();
  const { id, item, lots, unit_id: unitId } = compartment;
  const unusable = compartment.quantity - usableQuantity(lots, today);
  const open =
    (screen, params = { compartmentId: id }) =>
    () =>
      navigation.push(screen, params);
  const tile = (action, icon, ...to) => ({ icon, label: t(`actions.${action}`), onPress: open(...to) });

  return (
    <>
      {!inUse && (
        <Notice>{t(compartment.archived ? 'compartment.archived' : 'compartment.otherWard')}</Notice>
      )}
      <Panel>
        <StockLevel compartment={compartment} today={today} />
        {unusable > 0 && (
          <Notice tone="danger">
            {t('compartment.unusable', { quantity: formatQuantity(unusable, item) })}
          </Notice>
        )}
        {!item.active && <Notice>{t('compartment.inactive')}</Notice>}
      </Panel>
      {inUse && (
        <ActionTiles
          actions={[
            item.active &&
              (needsPatient(item)
                ? tile('dispense', 'medkit', 'Dispense')
                : tile('take', 'hand-right', 'Consumables', { unitId })),
            tile('restock', 'download', 'Restock'),
            tile('transfer', 'swap-horizontal', 'Transfer'),
            tile('label', 'qr-code', 'Labels', { unitId, compartmentId: id }),
          ]}
        />
      )}
      <Section title={t('compartment.lots')} note={lots.length > 1 && t('compartment.lotsNote')}>
        {lots.length ? (
          <LotList compartment={compartment} today={today} readOnly={!inUse} />
        ) : (
          <Notice>{t('compartment.noLots')}</Notice>
        )}
      </Section>
      <Section
        title={t('compartment.recent')}
        action={{
          label: t(item.restricted ? 'compartment.register' : 'compartment.viewAll'),
          onPress: open(item.restricted ? 'Register' : 'Activity'),
        }}
      >
        <RecentEntries compartmentId={id} />
      </Section>
      {inUse && (
        <RowGroup>
          <Row
            icon="flag"
            tone="warning"
            title={t('compartment.report')}
            caption={t('compartment.reportCaption')}
            onPress={open('ReportDiscrepancy')}
          />
        </RowGroup>
      )}
    </>
  );
}

export function CompartmentScreen({ route, navigation }) {
  const t = useWords();
  const ward = useWard();
  const manages = isManager(useUser());
  const query = useCompartment(route.params?.id);
  const { data: known } = query;
  const inUse = known?.ward_id === ward.id && !known.archived;
  const edit = {
    icon: 'create-outline',
    label: t('compartmentForm.editTitle'),
    onPress: () => navigation.push('CompartmentForm', { unitId: known.unit_id, id: known.id }),
  };
  return (
    <Screen
      title={t('compartment.title', { label: known?.label ?? '' })}
      subtitle={known?.unit_name}
      actions={[inUse && manages && edit]}
    >
      <Loaded query={query}>
        {(compartment) => (
          <CompartmentDetail compartment={compartment} inUse={inUse} navigation={navigation} />
        )}
      </Loaded>
    </Screen>
  );
}
