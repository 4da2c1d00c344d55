import { useTranslation } from 'react-i18next';
import { NotLoaded, QueryList, RowGroup, Screen, Section } from '../../components/common';
import { CountRow } from '../../components/counts/CountRows';
import { Handovers } from '../../components/counts/HandoverStatus';
import { UnitToCount } from '../../components/counts/UnitToCount';
import { sortUnitsByType } from '../../components/storage/unitTypes';
import { useRecentCounts } from '../../hooks/counts';
import { useWard } from '../../hooks/session';
import { useStock } from '../../hooks/stock';

function Units({ units }) {
  const { t } = useTranslation();
  if (!units.length) return null;
  return (
    <Section title={t('counts.chooseUnit')}>
      <RowGroup>
        {units.map((unit) => (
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
  const units = sortUnitsByType(stock.data?.units ?? []).filter((unit) => unit.compartments.length);
  const empty = { icon: 'clipboard', title: t('counts.nothing.title'), message: t('counts.nothing.ward') };
  const report = {
    icon: 'flag-outline',
    label: t('discrepancies.report.title'),
    onPress: () => navigation.navigate('ReportDiscrepancy'),
  };
  const header = (
    <>
      <Handovers />
      <Units units={units} />
    </>
  );
  return (
    <Screen scroll={false} title={t('counts.title')} subtitle={ward.name} actions={[report]}>
      <QueryList
        // Counting needs only the stock, so a failed read of the recent counts stays within its own section.
        query={stock.data && recent.data ? recent : stock}
        rows={stock.data && recent.data ? recent.data : []}
        footer={
          units.length > 0 &&
          !recent.data && (
            <Section title={t('counts.recent')}>
              <NotLoaded compact query={recent} />
            </Section>
          )
        }
        header={header}
        empty={units.length ? undefined : empty}
        headingOf={() => t('counts.recent')}
        renderRow={(count) => <CountRow count={count} />}
      />
    </Screen>
  );
}
