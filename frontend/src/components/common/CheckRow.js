import { makeStyles } from '../../theme';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

export function CheckRow({ label, hint, value, onChange, disabled }) {
  const styles = useStyles();
  return (
    <Tappable
      role="checkbox"
      label={label}
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Stack grow gap="none">
        <Text>{label}</Text>
        {Boolean(hint) && <Text variant="caption">{hint}</Text>}
      </Stack>
      <Icon
        name={value ? 'checkbox' : 'square-outline'}
        tone={value && !disabled ? 'action' : 'fieldLine'}
        size="large"
      />
    </Tappable>
  );
}

const useStyles = makeStyles(({ space, radius, size }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch,
    borderRadius: radius.small,
  },
}));
