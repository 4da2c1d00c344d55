import { MIN_HISTORY_DAYS } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { Loaded, Message, Notice, Panel, Screen } from '../../components/common';
import { CoverRow, Finding, IdleRow, UnusedLotRow } from '../../components/insights/Findings';
import { MoneyTiles } from '../../components/insights/MoneyTiles';
import { Proposals } from '../../components/insights/Proposals';
import { WeeklyCharts } from '../../components/insights/WeeklyCharts';
import { useInsights } from '../../hooks/insights';
import { useWard } from '../../hooks/session';

function Forecasts({ insights: { history, proposals, expiring, cover, idle } }) {
  const { t } = useTranslation();
  return (
    <>
      <Proposals proposals={proposals} />
      <Finding
        name="expiring"
        rows={expiring}
        renderRow={(lot) => <UnusedLotRow key={lot.stock_lot_id} lot={lot} />}
      />
      <Finding
        name="cover"
        rows={cover}
        renderRow={(place) => <CoverRow key={place.compartment_id} place={place} />}
      />
      <Finding
        name="idle"
        rows={idle}
        renderRow={(place) => <IdleRow key={place.compartment_id} place={place} />}
      />
      {history.too_new > 0 && (
        <Notice icon="hourglass">
          {t('insights.tooNew', { count: history.too_new, days: MIN_HISTORY_DAYS })}
        </Notice>
      )}
    </>
  );
}

function Insights({ insights, onOpenCatalog }) {
  const { t } = useTranslation();
  const { money, weeks } = insights;
  const rated = insights.history.rated > 0;
  const costed = money.items > money.items_without_cost;
  return (
    <>
      {!rated && (
        <Panel>
          <Message
            compact
            icon="hourglass"
            title={t('insights.young.title')}
            message={t('insights.young.message', { days: MIN_HISTORY_DAYS })}
          />
        </Panel>
      )}
      {costed && <MoneyTiles money={money} rated={rated} />}
      {money.items_without_cost > 0 && (
        <Notice icon="pricetag" action={{ label: t('insights.money.catalog'), onPress: onOpenCatalog }}>
          {costed
            ? t('insights.money.without', { count: money.items_without_cost, of: money.items })
            : t('insights.money.noCosts')}
        </Notice>
      )}
      {weeks.some((week) => week.used || week.wasted) && <WeeklyCharts weeks={weeks} costed={costed} />}
      {rated && <Forecasts insights={insights} />}
    </>
  );
}

export function InsightsScreen({ navigation }) {
  const { t } = useTranslation();
  const ward = useWard();
  const query = useInsights();
  return (
    <Screen title={t('insights.title')} subtitle={ward.name}>
      <Loaded query={query}>
        {(insights) => <Insights insights={insights} onOpenCatalog={() => navigation.navigate('Catalog')} />}
      </Loaded>
    </Screen>
  );
}
