import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../theme';
import { ActionButton, Hero, Logo, Row, RowGroup, Sheet, Stack, Text } from '../common';

const PRIVACY_TOPICS = {
  records: 'document-text',
  server: 'lock-closed',
  device: 'phone-portrait',
  deletion: 'trash',
};

function Privacy() {
  const { t } = useTranslation(undefined, { keyPrefix: 'session.privacy' });
  const [open, setOpen] = useState(false);
  return (
    <>
      <ActionButton
        kind="plain"
        tone="neutral"
        icon="lock-closed"
        label={t('link')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t('title')} onClose={() => setOpen(false)}>
        <RowGroup>
          {Object.entries(PRIVACY_TOPICS).map(([topic, icon]) => (
            <Row key={topic} icon={icon} title={t(`${topic}.title`)} caption={t(`${topic}.text`)} />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

/** The app's name and mark, over a card with a `title`, a `message` and what can be done. */
export function Welcome({ title, message, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.fill} bounces={false}>
      <Hero style={styles.brand}>
        <Stack gap="sm" align="center">
          <Logo />
          <Text variant="display" tone="onSolid" role="heading" aria-level={1}>
            {t('common.appName')}
          </Text>
          <Text tone="onSolid" align="center">
            {t('session.tagline')}
          </Text>
        </Stack>
      </Hero>
      <Stack align="center" style={[styles.card, { paddingBottom: bottom }]}>
        <Stack style={styles.column}>
          <Stack style={styles.fill}>
            <Text variant="figure" role="heading" aria-level={2}>
              {title}
            </Text>
            <Text tone="muted">{message}</Text>
            {children}
          </Stack>
          <Privacy />
        </Stack>
      </Stack>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  page: { backgroundColor: colors.surface },
  fill: { flexGrow: 1 },
  brand: {
    flexGrow: 2,
    justifyContent: 'center',
    paddingBottom: space.xl + radius.hero,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  card: {
    flexGrow: 1,
    marginTop: -radius.hero,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.surface,
  },
  column: { flexGrow: 1, width: '100%', maxWidth: size.keypad, padding: space.xl, paddingBottom: space.md },
}));
