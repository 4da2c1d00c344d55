import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonFacts, PersonHero } from '../../components/admin/PersonParts';
import { ConfirmSheet, Notice, Row, RowGroup, Screen, Section, Text, toast } from '../../components/common';
import { useDeletionRequest } from '../../hooks/people';
import { useSessionActions, useUser } from '../../hooks/session';
import { useTimeText } from '../../hooks/timeText';

function Deletion({ requestedAt }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'profile.deletion' });
  const { when } = useTimeText();
  const [asking, setAsking] = useState(false);
  const request = useDeletionRequest({
    onSuccess: (_user, wanted) => toast.done(t(wanted ? 'sent' : 'withdrawn')),
    onError: toast.failed,
    onSettled: () => setAsking(false),
  });
  const send = (wanted) => ({ busy: request.isPending, onPress: () => request.mutate(wanted) });

  if (requestedAt) {
    return (
      <Notice
        tone="warning"
        icon="trash"
        title={t('requested')}
        action={{ label: t('withdraw'), ...send(false) }}
      >
        {t('waiting', { when: when(requestedAt) })}
      </Notice>
    );
  }
  return (
    <>
      <RowGroup>
        <Row
          icon="trash"
          tone="neutral"
          title={t('title')}
          caption={t('caption')}
          onPress={() => setAsking(true)}
        />
      </RowGroup>
      <ConfirmSheet
        visible={asking}
        title={t('question')}
        message={t('effect')}
        confirm={{ label: t('confirm'), ...send(true) }}
        onClose={() => setAsking(false)}
      >
        <Text>{t('meanwhile')}</Text>
      </ConfirmSheet>
    </>
  );
}

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'profile' });
  const user = useUser();
  const { signOut } = useSessionActions();
  return (
    <Screen hero={<PersonHero title={t('title')} person={user} />}>
      <RowGroup>
        <Row
          icon="keypad"
          tone="restricted"
          title={t(user.has_pin ? 'changePin' : 'setPin')}
          caption={t('pinCaption')}
          onPress={() => navigation.navigate('SetPin')}
        />
        <Row
          icon="shield-checkmark"
          tone="restricted"
          title={t('signatures')}
          caption={t('signaturesCaption')}
          onPress={() => navigation.navigate('MySignatures')}
        />
        <Row icon="log-out" title={t('signOut')} caption={t('signOutCaption')} onPress={signOut} />
      </RowGroup>
      <Section title={t('held')}>
        <PersonFacts person={user} wards={user.wards} />
        <Notice icon="lock-closed">{t('alsoHeld')}</Notice>
        <Deletion requestedAt={user.deletion_requested_at} />
      </Section>
    </Screen>
  );
}
