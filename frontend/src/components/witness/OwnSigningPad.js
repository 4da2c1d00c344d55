import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/session';
import { failureText } from '../../utils/failureText';
import { Message } from '../common';
import { SigningPad } from './SigningPad';

/** The signed-in user's own PIN, for a `signing` mutation. */
export function OwnSigningPad({ signing, ...pad }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useUser().has_pin)
    return (
      <SigningPad {...pad} busy={signing.isPending} error={signing.error && failureText(signing.error)} />
    );
  const action = { label: t('witness.needPin.action'), onPress: () => navigation.navigate('SetPin') };
  return (
    <Message
      compact
      icon="keypad"
      tone="restricted"
      title={t('witness.needPin.title')}
      message={t('witness.needPin.message')}
      action={action}
    />
  );
}
