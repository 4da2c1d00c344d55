import { isAdmin } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common';
import { WardChoices } from '../../components/home/WardChoices';
import { useUser } from '../../hooks/session';

export function WardPickerScreen({ navigation }) {
  const { t } = useTranslation();
  const add = { icon: 'add', label: t('home.wards.add'), onPress: () => navigation.navigate('WardForm') };
  return (
    <Screen
      title={t('home.wards.title')}
      subtitle={t('home.wards.subtitle')}
      actions={[isAdmin(useUser()) && add]}
    >
      <WardChoices onChosen={navigation.popToTop} />
    </Screen>
  );
}
