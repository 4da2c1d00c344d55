import { compartmentsToCount } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { Loaded, Message, Screen } from '../../components/common';
import { BlindCount } from '../../components/counts/BlindCount';
import { useStock } from '../../hooks/stock';
import { ChooseUnit } from './ChooseUnit';

function UnitCount({ unitId, handover }) {
  const { t } = useTranslation();
  const stock = useStock();
  const unit = stock.data?.units.find(({ id }) => id === unitId);
  const title = t(handover ? 'counts.handover.short' : 'counts.title');

  if (unit && compartmentsToCount(unit.compartments, { handover }).length)
    return <BlindCount key={unit.id} unit={unit} handover={handover} title={title} />;
  const message = t(handover ? 'counts.nothing.restricted' : 'counts.nothing.unit');
  return (
    <Screen title={title} subtitle={unit?.name}>
      <Loaded query={stock}>
        {() => <Message icon="clipboard" title={t('counts.nothing.title')} message={message} />}
      </Loaded>
    </Screen>
  );
}

export function CountScreen({ navigation, route }) {
  const { unitId, handover } = route.params ?? {};
  return unitId ? (
    <UnitCount unitId={unitId} handover={handover === 'yes'} />
  ) : (
    <ChooseUnit navigation={navigation} />
  );
}
