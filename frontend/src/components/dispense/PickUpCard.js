import { formatDay, formatQuantity, SECOND, totalQuantity } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/clock';
import { makeStyles } from '../../theme';
import { countdown, dotted } from '../../utils/wording';
import { Icon, Inline, SolidPanel, Stack, Text } from '../common';

const useWords = () => useTranslation(undefined, { keyPrefix: 'dispense.receipt' }).t;

function Unlock({ unit, until }) {
  const t = useWords();
  const styles = useStyles();
  const left = until - useNow(SECOND);
  return (
    <Inline style={styles.unlock}>
      <Icon name={left > 0 ? 'lock-open' : 'lock-closed'} tone="onSolid" size="inline" />
      <Stack grow>
        <Text tone="onSolid">{t(left > 0 ? 'unlocked' : 'locked', { unit })}</Text>
      </Stack>
      {left > 0 && (
        <Text variant="heading" tone="onSolid" style={styles.clock}>
          {countdown(left)}
        </Text>
      )}
    </Inline>
  );
}

/** Where to go and what to take. `draws` are lots, each with the quantity taken. */
export function PickUpCard({ compartment, draws, unlockedUntil }) {
  const t = useWords();
  const styles = useStyles();
  const { item, label } = compartment;
  const lotLine = ({ lot, expiry, quantity }) =>
    dotted(
      lot && t(draws.length > 1 ? 'lotPart' : 'lot', { lot, quantity: formatQuantity(quantity, item) }),
      expiry && t('expires', { day: formatDay(expiry) }),
    );
  return (
    <SolidPanel>
      <Inline>
        <Stack style={styles.label}>
          <Text variant={label.length > 4 ? 'label' : 'figure'} align="center" style={styles.labelText}>
            {label}
          </Text>
        </Stack>
        <Stack grow gap="none">
          <Text variant="title" tone="onSolid">
            {formatQuantity(totalQuantity(draws), item)}
          </Text>
          {draws.map((draw) => (
            <Text key={draw.id} variant="note" tone="onSolid">
              {lotLine(draw)}
            </Text>
          ))}
        </Stack>
      </Inline>
      {unlockedUntil && <Unlock unit={compartment.unit_name} until={unlockedUntil} />}
    </SolidPanel>
  );
}

const useStyles = makeStyles(({ colors, tones, space, radius, size }) => ({
  label: {
    minWidth: size.key + space.sm,
    minHeight: size.key + space.sm,
    maxWidth: '40%',
    justifyContent: 'center',
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.paper,
  },
  labelText: { color: tones.action.solid },
  unlock: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.shade },
  clock: { fontVariant: ['tabular-nums'] },
}));
