import { useNavigation } from '@react-navigation/native';
import { isAdmin } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/session';
import { useWitnesses } from '../../hooks/witnessing';
import { Notice } from '../common';

/** Shown to an admin who is the active ward's only member. */
export function InviteBanner() {
  const { t } = useTranslation(undefined, { keyPrefix: 'home.firstSteps.invite' });
  const navigation = useNavigation();
  const mayInvite = isAdmin(useUser());
  const colleagues = useWitnesses(undefined, { enabled: mayInvite }).data;
  if (!mayInvite || !colleagues || colleagues.some((colleague) => colleague.on_ward)) return null;
  return (
    <Notice
      tone="action"
      icon="person-add"
      title={t('title')}
      onPress={() => navigation.navigate('PersonForm')}
    >
      {t('caption')}
    </Notice>
  );
}
