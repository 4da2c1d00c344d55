import { useTranslation } from 'react-i18next';
import { useSessionActions, useDeviceTask } from '../../hooks/session';
import { failureText } from '../../utils/failureText';

/** Opens the hosted sign-in page. `problem` says why the last try failed. */
export function useEmailSignIn() {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useDeviceTask(useSessionActions().signIn);
  const problem =
    error?.code === 'ERR_WEB_BROWSER_BLOCKED' ? t('session.popupBlocked') : error && failureText(error);
  return { button: { icon: 'log-in-outline', busy: isPending, onPress: mutate }, problem };
}
