import { useTranslation } from 'react-i18next';
import { useDeviceTask, useSessionActions } from '../../hooks/session';
import { buzzRefused } from '../../services/haptics';
import { failureText } from '../../utils/failureText';
import { firstName } from '../../utils/wording';
import { PinPad } from '../common';

export function UnlockPad({ person }) {
  const { t } = useTranslation();
  const { unlock } = useSessionActions();
  const { mutate, isPending, error } = useDeviceTask((pin) => unlock(person.id, pin), {
    onError: buzzRefused,
  });
  return (
    <PinPad
      prompt={t('session.lock.enterPin', { name: firstName(person.name) })}
      busy={isPending}
      error={error && failureText(error)}
      onComplete={mutate}
    />
  );
}
