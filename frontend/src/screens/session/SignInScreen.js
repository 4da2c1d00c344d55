import { useTranslation } from 'react-i18next';
import { ActionButton, Notice } from '../../components/common';
import { SessionNotice, UnsentNotices } from '../../components/session/SessionNotices';
import { useEmailSignIn } from '../../components/session/useEmailSignIn';
import { Welcome } from '../../components/session/Welcome';
import { useOnline } from '../../hooks/connection';
import { useDevicePeople, useSessionActions, useSessionNotice, useStartProblem } from '../../hooks/session';
import { LockScreen } from './LockScreen';

export function SignInScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'session' });
  const online = useOnline();
  const notice = useSessionNotice();
  const hasPeople = useDevicePeople().length > 0;
  const { clearNotice } = useSessionActions();
  const { problem, mend } = useStartProblem();
  const byEmail = useEmailSignIn();

  if (problem) {
    return (
      <Welcome title={t(`${problem}.title`)} message={t(`${problem}.message`)}>
        <ActionButton label={t(`${problem}.action`)} onPress={mend} />
      </Welcome>
    );
  }
  if (hasPeople && !notice) return <LockScreen />;
  return (
    <Welcome title={t('welcome')} message={t('invitation')}>
      <SessionNotice problem={byEmail.problem} />
      <UnsentNotices />
      {!online && (
        <Notice tone="warning" icon="cloud-offline">
          {t('signInOffline')}
        </Notice>
      )}
      <ActionButton {...byEmail.button} label={t('signIn')} />
      {hasPeople && (
        <ActionButton kind="soft" icon="keypad-outline" label={t('withPin')} onPress={clearNotice} />
      )}
    </Welcome>
  );
}
