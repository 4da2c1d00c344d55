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
      <Inline key={label} wrap gap="none" align="flex-start" style={[styles.fact, !bare && styles.line]}>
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

const useStyles = makeStyles(({ isNarrow, space, fonts }) => ({
  fact: { columnGap: space.md },
  line: { paddingHorizontal: space.lg, paddingVertical: space.md },
  label: { flexShrink: 0, maxWidth: isNarrow ? '100%' : '55%' },
  // On a narrow screen a value that does not fit beside its label moves under it.
  value: { flexGrow: 1, flexBasis: isNarrow ? 'auto' : '40%', maxWidth: '100%', fontFamily: fonts.semibold },
}));
