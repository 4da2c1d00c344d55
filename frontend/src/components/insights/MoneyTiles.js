import { INSIGHT_WEEKS } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { makeStyles, useLook } from '../../theme';
import { Icon, Inline, Panel, Text } from '../common';
import { formatMoney } from './figures';

const TILES = [
  { name: 'held', icon: 'wallet', tone: 'action' },
  { name: 'wasted', icon: 'trash', tone: 'warning' },
  { name: 'expiring', icon: 'time', tone: 'warning', needsRate: true },
  { name: 'idle', icon: 'moon', tone: 'neutral', needsRate: true },
];

export function MoneyTiles({ money, rated }) {
  const { t } = useTranslation();
  const { isNarrow } = useLook();
  const styles = useStyles();
  return (
    <Inline wrap align="stretch">
      {TILES.filter((tile) => rated || !tile.needsRate).map(({ name, icon, tone }) => (
        <Panel key={name} gap="xs" style={styles.tile}>
          <Inline gap="sm">
            <Icon name={icon} tone={tone} size="inline" />
            <Text variant="label">{t(`insights.money.${name}.title`)}</Text>
          </Inline>
          <Text variant={money.held < 1e4 && !isNarrow ? 'figure' : 'section'}>
            {formatMoney(money[name])}
          </Text>
          <Text variant="caption">{t(`insights.money.${name}.note`, { weeks: INSIGHT_WEEKS })}</Text>
        </Panel>
      ))}
    </Inline>
  );
}

const useStyles = makeStyles(({ space }) => ({ tile: { flexGrow: 1, flexBasis: '40%', padding: space.md } }));
