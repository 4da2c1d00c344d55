import { AUDIT_TOPICS } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EventRow } from '../../components/admin/EventRow';
import { Choices, QueryList, Screen } from '../../components/common';
import { useAuditLog, usePerson } from '../../hooks/people';
import { useTimeText } from '../../hooks/timeText';

export function AuditLogScreen({ navigation, route }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.audit' });
  const { dayName, dayOf } = useTimeText();
  const [topic, setTopic] = useState();
  const userId = route.params?.userId;
  const person = usePerson(userId).data;
  const events = useAuditLog({ topic, user_id: userId });

  function renderEvent(event) {
    const id = event.subject_type === 'user' && event.subject_id !== userId && event.subject_id;
    return <EventRow event={event} onPress={id ? () => navigation.push('Person', { id }) : undefined} />;
  }
  return (
    <Screen scroll={false} title={t('title')} subtitle={person?.name ?? t('subtitle')}>
      <QueryList
        query={events}
        header={
          <Choices
            unlabelled
            label={t('show')}
            options={[undefined, ...AUDIT_TOPICS].map((value) => ({
              value,
              label: t(`topics.${value ?? 'all'}`),
            }))}
            value={topic}
            onChange={setTopic}
          />
        }
        headingOf={(event) => dayName(dayOf(event.created_at))}
        renderRow={renderEvent}
        empty={{ icon: 'document-text', title: t('emptyTitle'), message: t('empty') }}
      />
    </Screen>
  );
}
