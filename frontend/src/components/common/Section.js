import { makeStyles } from '../../theme';
import { ActionButton } from './ActionButton';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

/** A heading over its children. It can end in a `note`, or in an `action` (`{ label, onPress }`). */
export function Section({ title, note, action, children }) {
  const styles = useStyles();
  return (
    <Stack gap="none">
      <Inline spread style={styles.head}>
        <Text variant="section" role="heading" aria-level={2}>
          {title}
        </Text>
        {Boolean(note) && <Text variant="caption">{note}</Text>}
        {action && <ActionButton kind="plain" {...action} />}
      </Inline>
      <Stack>{children}</Stack>
    </Stack>
  );
}

const useStyles = makeStyles(({ size }) => ({ head: { minHeight: size.touch } }));
