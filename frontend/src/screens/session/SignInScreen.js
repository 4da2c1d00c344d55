import { useTranslation } from 'react-i18next';
import { ActionButton, Hero, Logo, Page, toast } from '../../components/common';
import { useSessionActions } from '../../hooks/session';

export function SignInScreen() {
  const { t } = useTranslation();
  const { signIn } = useSessionActions();
  return (
    <Page
      hero={
        <Hero>
          <Logo />
        </Hero>
      }
    >
      <ActionButton label={t('session.signIn')} onPress={() => signIn().catch(toast.failed)} />
    </Page>
  );
}
