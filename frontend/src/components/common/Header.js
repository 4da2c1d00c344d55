import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../theme';
import { Column, Inline, Stack } from './Layout';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

// A longer title is a user's own text, which at full size would leave no room under the header.
const MAX_LARGE_TITLE_LENGTH = 48;

export const getTitleVariant = (title) => (title?.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title');

/** Back, title and round `actions`, in a Header or (with `onSolid`) in a Hero. */
export function TitleBar({ title, subtitle, onBack, actions = [], onSolid }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const ink = onSolid ? 'onSolid' : undefined;
  return (
    <Inline gap={onSolid ? 'md' : 'xs'} style={[styles.bar, onBack && !onSolid && styles.outdent]}>
      {onBack && (
        <RoundButton kind={ink ?? 'plain'} icon="arrow-back" label={t('common.back')} onPress={onBack} />
      )}
      <Stack grow gap="none">
        <Text variant={getTitleVariant(title)} tone={ink} role="heading" aria-level={1}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" tone={ink}>
            {subtitle}
          </Text>
        )}
      </Stack>
      {actions.filter(Boolean).map((action) => (
        <RoundButton key={action.label} kind={ink} {...action} />
      ))}
    </Inline>
  );
}

const MOST_SEPARATE_STEPS = 12;

function Steps({ step, of }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Inline
      accessible
      role="img"
      aria-label={t('common.step', { step, of })}
      gap={of > MOST_SEPARATE_STEPS ? 'none' : 'xs'}
    >
      {of > MOST_SEPARATE_STEPS ? (
        <>
          <View style={[styles.step, styles.reached, { flex: step }]} />
          <View style={[styles.step, { flex: of - step }]} />
        </>
      ) : (
        Array.from({ length: of }, (_, index) => (
          <View key={index} style={[styles.step, index < step && styles.reached]} />
        ))
      )}
    </Inline>
  );
}

export function Header({ progress, ...titleBar }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <Column style={styles.padding}>
        <TitleBar {...titleBar} />
      </Column>
      {progress && (
        <Column style={styles.steps}>
          <Steps {...progress} />
        </Column>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, size }) => ({
  header: { backgroundColor: colors.surface, borderBottomWidth: size.line, borderColor: colors.line },
  padding: { paddingHorizontal: space.lg, paddingVertical: space.md },
  bar: { minHeight: size.touch },
  outdent: { marginLeft: -space.md },
  steps: { marginBottom: -size.line },
  step: { flex: 1, height: space.xs, backgroundColor: colors.line },
  reached: { backgroundColor: colors.accent },
}));
