import { Pressable } from 'react-native';
import { makeStyles } from '../../theme';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';
import { Labelled } from './TextField';

function Choice({ label, icon, role, chosen, onPress }) {
  const styles = useStyles();
  const ink = chosen ? 'onSolid' : 'text';
  const sign = chosen && role === 'checkbox' ? 'checkmark' : icon;
  return (
    <Pressable role={role} aria-label={label} aria-checked={chosen} onPress={onPress} style={styles.target}>
      {({ pressed }) => (
        <Inline gap="xs" style={[styles.chip, chosen && styles.chosen, pressed && styles.pressed]}>
          {sign && <Icon name={sign} tone={ink} size="small" />}
          <Text variant="note" tone={ink}>
            {label}
          </Text>
        </Inline>
      )}
    </Pressable>
  );
}

/**
 * Chips from `options` (`{ value, label, icon? }`). With `multiple`, `value` is a list.
 * `unlabelled` keeps the label for screen readers only, as a list's filter does.
 */
export function Choices({ label, unlabelled, options, value, onChange, multiple, ...labelled }) {
  const styles = useStyles();
  const isChosen = (option) => (multiple ? value.includes(option) : value === option);
  const toggled = (option) =>
    isChosen(option) ? value.filter((other) => other !== option) : [...value, option];
  return (
    <Labelled {...labelled} label={unlabelled ? null : label}>
      <Inline
        wrap
        gap="none"
        role={multiple ? 'group' : 'radiogroup'}
        aria-label={label}
        style={styles.chips}
      >
        {options.filter(Boolean).map(({ value: option, ...choice }) => (
          <Choice
            key={String(option)}
            {...choice}
            role={multiple ? 'checkbox' : 'radio'}
            chosen={isChosen(option)}
            onPress={() => onChange(multiple ? toggled(option) : option)}
          />
        ))}
      </Inline>
    </Labelled>
  );
}

const useStyles = makeStyles(({ isNarrow, colors, tones, space, radius, size }) => ({
  chips: { columnGap: isNarrow ? space.xs : space.sm },
  target: { minHeight: size.touch, minWidth: size.touch, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: size.chip,
    justifyContent: 'center',
    paddingHorizontal: isNarrow ? space.md : space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.hero,
    borderWidth: size.line,
    borderColor: tones.neutral.line,
    backgroundColor: colors.surface,
  },
  chosen: { backgroundColor: tones.action.solid, borderColor: tones.action.solid },
  pressed: { opacity: 0.7 },
}));
