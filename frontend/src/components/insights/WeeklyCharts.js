import { formatDay } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { useLook } from '../../theme';
import { Choices, Inline, Panel, Rule, Section, Text } from '../common';
import { formatMoney, formatUnits } from './figures';

const withoutYear = (day) => formatDay(day).replace(/ \d{4}$/, '');

function WeeklyChart({ title, tone, weeks, field, format }) {
  const { t } = useTranslation();
  const { colors, tones, fonts, type, size, space } = useLook();
  const [width, setWidth] = useState(0);
  const bars = weeks.map((week) => ({ week: withoutYear(week.from), amount: Number(week[field]) }));
  const total = bars.reduce((sum, bar) => sum + bar.amount, 0);
  const spoken = bars
    .map(({ week, amount }) => t('insights.weeks.bar', { week, amount: format(amount) }))
    .join(' ');
  const theme = {
    background: colors.surface,
    plotBackground: colors.surface,
    grid: colors.line,
    axis: colors.line,
    text: colors.text,
    mutedText: colors.muted,
    series: [tones[tone].bar],
    typography: { fontFamily: fonts.regular, axisLabelSize: type.small.fontSize },
  };
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Inline spread>
        <Text variant="heading">{title}</Text>
        <Text variant="caption">
          {total ? t('insights.weeks.total', { amount: format(total) }) : t('insights.weeks.none')}
        </Text>
      </Inline>
      {total !== 0 && (
        <View style={{ height: size.chart }}>
          {width > 0 && (
            <BarChart
              data={bars}
              xKey="week"
              yKey="amount"
              width={width}
              height={size.chart}
              theme={theme}
              barRadius={space.xs}
              yTickCount={3}
              accessibilityLabel={`${title}. ${spoken}`}
            />
          )}
        </View>
      )}
    </View>
  );
}

/** Waste has a chart of its own, since on the scale of use it would be too thin to see. */
export function WeeklyCharts({ weeks, costed }) {
  const { t } = useTranslation();
  const [measure, setMeasure] = useState('cost');
  const byCost = costed && measure === 'cost';
  const options = ['cost', 'units'].map((value) => ({ value, label: t(`insights.weeks.${value}`) }));
  const chart = (name, tone) => (
    <WeeklyChart
      title={t(`insights.weeks.${name}`)}
      tone={tone}
      weeks={weeks}
      field={byCost ? `${name}_cost` : name}
      format={byCost ? formatMoney : formatUnits}
    />
  );
  return (
    <Section title={t('insights.weeks.title')}>
      <Panel>
        {costed && (
          <Choices
            unlabelled
            label={t('insights.weeks.measure')}
            options={options}
            value={measure}
            onChange={setMeasure}
          />
        )}
        {chart('used', 'action')}
        <Rule />
        {chart('wasted', 'warning')}
        {!byCost && <Text variant="caption">{t('insights.weeks.unitsHint')}</Text>}
      </Panel>
    </Section>
  );
}
