import { makeStyles } from '../../theme';
import { Inline, Stack } from './Layout';
import { RowGroup } from './Panel';
import { Text } from './Text';

/** Label and value lines, from `[label, value, tone?]`s. Those with no value are left out. `bare` drops the card. */
export function Facts({ facts, bare }) {
  const styles = useStyles();
  const lines = facts
    .filter((fact) => fact && (fact[1] || fact[1] === 0))
    .map(([label, value, tone]) => (
      <Inline key={label} align="flex-start" style={!bare && styles.line}>
        <Text tone="muted" style={styles.label}>
          {label}
        </Text>
        <Text tone={tone} align="right" style={styles.value}>
          {value}
        </Text>
      </Inline>
    ));
  return bare ? <Stack gap="xs">{lines}</Stack> : <RowGroup>{lines}</RowGroup>;
}

const useStyles = makeStyles(({ space, fonts }) => ({
  line: { paddingHorizontal: space.lg, paddingVertical: space.md },
  label: { flexShrink: 0, maxWidth: '55%' },
  value: { flex: 1, minWidth: 0, fontFamily: fonts.semibold },
}));
