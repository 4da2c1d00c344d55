import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useInFront } from '../../hooks/navigation';
import { useNoteActivity } from '../../hooks/session';
import { watchKeys } from '../../services/keys';
import { makeStyles } from '../../theme';
import { Icon } from './Icon';
import { Inline, Stack } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

export const DELETE_KEY = 'Backspace';
const ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', DELETE_KEY],
];

/**
 * Large keys for one thumb. `onKey` gets a digit, DELETE_KEY or, with `decimals`, '.'. A desk's keyboard works too:
 * `onOtherKey` hears the rest of it, and answers true for a key that it has used.
 */
export function NumberPad({ onKey, onOtherKey, decimals, disabled }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const inFront = useInFront();
  const noteActivity = useNoteActivity();
  const offered = (key) => ROWS.flat().includes(key) && (key !== '.' || decimals);

  const onTyped = useEffectEvent((typed) => {
    const key = typed === ',' ? '.' : typed;
    if (disabled) return false;
    if (!offered(key)) return Boolean(onOtherKey?.(typed));
    noteActivity();
    onKey(key);
    return true;
  });
  useEffect(() => (inFront ? watchKeys((key) => onTyped(key)) : undefined), [inFront]);

  const spoken = { '.': t('common.decimalPoint'), [DELETE_KEY]: t('common.deleteDigit') };
  return (
    <Stack gap="sm" style={styles.pad}>
      {ROWS.map((keys) => (
        <Inline key={keys[0]} gap="sm" align="stretch">
          {keys.map((key) =>
            offered(key) ? (
              <Tappable
                key={key}
                label={spoken[key] ?? key}
                disabled={disabled}
                onPress={() => onKey(key)}
                style={[styles.place, styles.key]}
              >
                {key === DELETE_KEY ? (
                  <Icon name="backspace-outline" tone="text" size="large" />
                ) : (
                  <Text variant="figure">{key}</Text>
                )}
              </Tappable>
            ) : (
              <View key={key} style={styles.place} />
            ),
          )}
        </Inline>
      ))}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  pad: { width: '100%', maxWidth: size.keypad, alignSelf: 'center' },
  place: { flex: 1, minHeight: size.key, borderWidth: size.line, borderColor: colors.clear },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
