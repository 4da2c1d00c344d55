import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/clock';
import { useSessionActions, useUser, useWard } from '../../hooks/session';
import { useTimeText } from '../../hooks/timeText';
import { makeStyles } from '../../theme';
import { Hero, Icon, Inline, RoundButton, Stack, Tappable, Text } from '../common';

const GREETINGS = [
  ['05:00', 'night'],
  ['12:00', 'morning'],
  ['18:00', 'afternoon'],
  ['24:00', 'evening'],
];

export function HomeHero() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const user = useUser();
  const ward = useWard();
  const { lock } = useSessionActions();
  const time = useTimeText().time(useNow());
  const [, greeting] = GREETINGS.find(([until]) => time < until);

  return (
    <Hero>
      <Inline gap="sm">
        <Stack grow gap="none">
          <Text variant="note" tone="onSolid">
            {t(`home.greetings.${greeting}`)}
          </Text>
          <Text variant="title" tone="onSolid" role="heading" aria-level={1}>
            {user.name}
          </Text>
        </Stack>
        {user.has_pin && (
          <RoundButton kind="onSolid" icon="lock-closed" label={t('home.lock')} onPress={lock} />
        )}
        <RoundButton
          kind="onSolid"
          icon="person"
          label={t('home.profile')}
          onPress={() => navigation.navigate('Profile')}
        />
      </Inline>
      {ward && (
        <Tappable
          label={t('home.changeWard', { ward: ward.name })}
          onPress={() => navigation.navigate('WardPicker')}
          style={styles.ward}
        >
          <Icon name="business" tone="onSolid" size="inline" />
          <Stack grow>
            <Text variant="heading" tone="onSolid">
              {ward.name}
            </Text>
          </Stack>
          <Icon name="chevron-down" tone="onSolid" size="inline" />
        </Tappable>
      )}
    </Hero>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  ward: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.shade,
  },
}));
