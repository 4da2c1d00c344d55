import { PIN_LENGTH } from '@twinlatch/rules';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { ErrorText } from './ErrorText';
import { Inline, Stack } from './Layout';
import { DELETE_KEY, NumberPad } from './NumberPad';
import { Spinner } from './Spinner';
import { Text } from './Text';

/** Takes a PIN and hands it to `onComplete` at the last digit, keeping none of it. An `error` takes the prompt's place. */
export function PinPad({ prompt, error, busy, disabled, onComplete }) {
  const { t } = useTranslation();
  const styles = useStyles();
  // A ref, since quick fingers can press two keys between renders.
  const digits = useRef('');
  const [typed, setTyped] = useState(0);

  function press(key) {
    const pin = key === DELETE_KEY ? digits.current.slice(0, -1) : digits.current + key;
    digits.current = pin.length < PIN_LENGTH ? pin : '';
    setTyped(digits.current.length);
    if (pin.length === PIN_LENGTH) onComplete(pin);
  }

  return (
    <Stack>
      <Stack gap="sm" align="center">
        {error && !typed && !busy ? (
          <ErrorText variant="heading" align="center">
            {error}
          </ErrorText>
        ) : (
          <Text variant="heading" align="center">
            {prompt}
          </Text>
        )}
        <Inline
          accessible
          role="img"
          aria-label={busy ? t('common.loading') : t('common.pinProgress', { typed, length: PIN_LENGTH })}
          style={styles.dots}
        >
          {busy ? (
            <Spinner />
          ) : (
            Array.from({ length: PIN_LENGTH }, (_, index) => (
              <View key={index} style={[styles.dot, index < typed && styles.filled]} />
            ))
          )}
        </Inline>
      </Stack>
      <NumberPad onKey={press} disabled={Boolean(busy || disabled)} />
    </Stack>
  );
}

const useStyles = makeStyles(({ tones, space, radius }) => ({
  dots: { height: space.xl },
  dot: {
    width: space.lg,
    height: space.lg,
    borderRadius: radius.round,
    borderWidth: space.xxs,
    borderColor: tones.restricted.ink,
  },
  filled: { backgroundColor: tones.restricted.ink },
}));
