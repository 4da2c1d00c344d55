import { useNavigation } from '@react-navigation/native';
import { isDue, isLow } from '@twinlatch/rules';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useToday } from '../../hooks/clock';
import { makeStyles } from '../../theme';
import { Disc, Inline, Panel, Stack, Text } from '../common';

const LEAST_WIDTH_FOR_DISCS = 375;
// In points: a tile's padding and border, and "Discrepancies" at the default text size.
const PADDING_WIDTH = 26;
const LONGEST_WORD_WIDTH = 90;

const Tile = memo(function Tile({ screen, icon, tone, count }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const label = t(`home.tiles.${screen}`);
  return (
    <Panel
      gap="sm"
      label={`${label}: ${count ?? t('home.notKnown')}`}
      onPress={() => navigation.navigate(screen)}
      style={[styles.tile, { minWidth: PADDING_WIDTH + LONGEST_WORD_WIDTH * fontScale }]}
    >
      {width / fontScale >= LEAST_WIDTH_FOR_DISCS && <Disc icon={icon} tone={count ? tone : 'neutral'} />}
      <Stack grow gap="none" style={styles.text}>
        <Text variant="caption">{label}</Text>
        <Text variant="figure">{count ?? '–'}</Text>
      </Stack>
    </Panel>
  );
});

/** Home's four figures. One that could not be read is a dash, never a zero. */
export function CountTiles({ home, compartments }) {
  const today = useToday();
  const stock = useMemo(() => {
    return {
      low: compartments?.filter((compartment) => isLow(compartment, today)).length,
      expiring: compartments?.flatMap((compartment) => compartment.lots).filter((lot) => isDue(lot, today))
        .length,
    };
  }, [compartments, today]);

  return (
    <Inline wrap align="stretch">
      <Tile
        screen="ToWitness"
        icon="people"
        tone="restricted"
        count={home && home.witness_requests + home.countersignatures}
      />
      <Tile screen="Discrepancies" icon="alert-circle" tone="danger" count={home?.discrepancies} />
      <Tile screen="LowStock" icon="trending-down" tone="warning" count={stock.low} />
      <Tile screen="Expiring" icon="time" tone="warning" count={stock.expiring} />
    </Inline>
  );
}

const useStyles = makeStyles(({ space }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.md,
    gap: space.md,
  },
  // The count is drawn first, while the text keeps the order of the accessible name, for voice control.
  text: { flexDirection: 'column-reverse' },
}));
