import { useTranslation } from 'react-i18next';
import { Loaded, Message, QueryList, RowGroup, Screen, Section } from '../../components/common';
import { CountRow } from '../../components/counts/CountRows';
import { Handovers } from '../../components/counts/HandoverStatus';
import { UnitToCount } from '../../components/counts/UnitToCount';
import { sortUnitsByType } from '../../components/storage/unitTypes';
import { useRecentCounts } from '../../hooks/counts';
import { useWard } from '../../hooks/session';
import { useStock } from '../../hooks/stock';

function Units({ units }) {
  const { t } = useTranslation();
  const stocked = sortUnitsByType(units).filter((unit) => unit.compartments.length);
  if (!stocked.length)
    return (
      <Message
        compact
        icon="clipboard"
        title={t('counts.nothing.title')}
        message={t('counts.nothing.ward')}
      />
    );
  return (
    <Section title={t('counts.chooseUnit')}>
      <RowGroup>
        {stocked.map((unit) => (
          <UnitToCount key={unit.id} unit={unit} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function ChooseUnit({ navigation }) {
  const { t } = useTranslation();
  const ward = useWard();
  const stock = useStock();
  const recent = useRecentCounts();
  const report = {
    icon: 'flag-outline',
    label: t('discrepancies.report.title'),
    onPress: () => navigation.navigate('ReportDiscrepancy'),
  };
  const header = (
    <>
      <Handovers />
      <Loaded compact query={stock}>
        {({ units }) => <Units units={units} />}
      </Loaded>
    </>
  );
  return (
    <Screen scroll={false} title={t('counts.title')} subtitle={ward.name} actions={[report]}>
      <QueryList
        query={recent}
        header={header}
        headingOf={() => t('counts.recent')}
        renderRow={(count) => <CountRow count={count} />}
      />
    </Screen>
  );
}
