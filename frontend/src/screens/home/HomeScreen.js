import { useNavigation } from '@react-navigation/native';
import { isAdmin, isManager } from '@twinlatch/rules';
import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  ActionTiles,
  Message,
  Notice,
  Screen,
  Section,
  Staleness,
  toast,
} from '../../components/common';
import { Handovers } from '../../components/counts/HandoverStatus';
import { LatestEntries } from '../../components/entries/EntryList';
import { Banners } from '../../components/home/Banners';
import { CountTiles } from '../../components/home/CountTiles';
import { FirstSteps } from '../../components/home/FirstSteps';
import { HomeHero } from '../../components/home/HomeHero';
import { WardChoices } from '../../components/home/WardChoices';
import { useRecentEntries } from '../../hooks/entries';
import { useHome } from '../../hooks/home';
import { useSessionActions, useUser, useWard } from '../../hooks/session';
import { useShownStock } from '../../hooks/storage';

// Memoized, because Home renders again during every dispense while it is covered.
const Shortcuts = memo(function Shortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createOpenHandler = (screen) => () => navigation.navigate(screen);
  return (
    <>
      <ActionTiles
        actions={[
          { icon: 'arrow-undo', label: t('home.returnWaste'), onPress: createOpenHandler('ReturnWaste') },
          { icon: 'water', label: t('home.startIv'), onPress: createOpenHandler('Administer') },
          { icon: 'clipboard', label: t('home.count'), onPress: createOpenHandler('Count') },
        ]}
      />
      <Handovers overdue={false} />
    </>
  );
});

function WardAtAGlance() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const home = useHome();
  const stock = useShownStock().data;
  const latest = useRecentEntries();
  const createOpenHandler = (screen) => () => navigation.navigate(screen);

  if (isManager(user) && stock && latest.data?.length === 0) return <FirstSteps stock={stock} />;
  return (
    <>
      <ActionButton icon="scan" label={t('home.dispense')} onPress={createOpenHandler('Dispense')} />
      <Staleness query={home} />
      {home.data && <Banners home={home.data} />}
      {!home.data && home.isError && <Notice tone="warning">{t('home.notLoaded')}</Notice>}
      <CountTiles home={home.data} compartments={stock?.compartments} />
      <Shortcuts />
      <Section
        title={t('home.recent')}
        action={{ label: t('common.viewAll'), onPress: createOpenHandler('Activity') }}
      >
        <LatestEntries query={latest} />
      </Section>
    </>
  );
}

function WithoutWard() {
  const { t } = useTranslation(undefined, { keyPrefix: 'home.wards' });
  const user = useUser();
  const { refreshUser } = useSessionActions();
  if (user.wards.length)
    return (
      <Section title={t('title')}>
        <WardChoices />
      </Section>
    );
  if (isAdmin(user)) return <FirstSteps />;
  const action = {
    kind: 'soft',
    icon: 'refresh',
    label: t('checkAgain'),
    onPress: () => refreshUser().catch(toast.failed),
  };
  return <Message icon="business" title={t('noneTitle')} message={t('noneMessage')} action={action} />;
}

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const ward = useWard();

  const [cameWithoutPin] = useState(!user.has_pin);
  useEffect(() => {
    if (cameWithoutPin) navigation.navigate('SetPin');
  }, [cameWithoutPin, navigation]);

  return (
    <Screen hero={<HomeHero />}>
      {!user.has_pin && (
        <Notice
          tone="restricted"
          icon="keypad"
          title={t('home.pin.banner')}
          onPress={() => navigation.navigate('SetPin')}
        >
          {t('home.pin.why')}
        </Notice>
      )}
      {ward ? <WardAtAGlance /> : <WithoutWard />}
    </Screen>
  );
}
