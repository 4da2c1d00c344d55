import { useTranslation } from 'react-i18next';
import { Page, PinPad, toast } from '../../components/common';
import { useSessionActions, useUser } from '../../hooks/session';

export function LockScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const { unlock } = useSessionActions();
  return (
    <Page>
      <PinPad prompt={t('session.enterPin')} onComplete={(pin) => unlock(user.id, pin).catch(toast.failed)} />
    </Page>
  );
}
