import { makeStyles, useLook } from '../../theme';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

export function Pill({ label, icon, tone = 'neutral' }) {
  const { tones } = useLook();
  const styles = useStyles();
  return (
    <Inline gap="xs" style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
      {icon && <Icon name={icon} tone={tone} size="small" />}
      <Text variant="small" tone={tone}>
        {label}
      </Text>
    </Inline>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginVertical: space.xxs,
    paddingHorizontal: space.sm + space.xxs,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
}));
