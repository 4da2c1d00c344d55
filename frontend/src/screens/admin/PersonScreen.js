import { useTranslation } from 'react-i18next';
import { EventRow } from '../../components/admin/EventRow';
import { PersonActions } from '../../components/admin/PersonActions';
import { PersonFacts, PersonHero } from '../../components/admin/PersonParts';
import {
  Loaded,
  Message,
  Notice,
  NotLoaded,
  RowGroup,
  Screen,
  Section,
  Staleness,
} from '../../components/common';
import { useAuditLog, usePerson } from '../../hooks/people';
import { useTimeText } from '../../hooks/timeText';
import { useAllWards } from '../../hooks/wards';

const LATEST_EVENTS = 3;

export function PersonScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const { when, moment } = useTimeText();
  const query = usePerson(id);
  const wards = useAllWards().data;
  const history = useAuditLog({ user_id: id, limit: LATEST_EVENTS });
  const person = query.data;
  const title = t('admin.person.title');

  if (!person) {
    return (
      <Screen title={title}>
        <NotLoaded query={query} />
      </Screen>
    );
  }
  const edit = {
    icon: 'create-outline',
    label: t('common.edit'),
    onPress: () => navigation.navigate('PersonForm', { id }),
  };
  return (
    <Screen
      heroTone={person.active ? 'action' : 'neutral'}
      hero={<PersonHero title={title} person={person} actions={[!person.erased_at && edit]} />}
    >
      <Staleness query={query} />
      {person.deletion_requested_at && (
        <Notice tone="warning" icon="trash" title={t('admin.deletion.askedTitle')}>
          {t('admin.deletion.asked', { when: when(person.deletion_requested_at) })}
        </Notice>
      )}
      {person.erased_at ? (
        <Message
          compact
          icon="checkmark"
          tone="success"
          title={t('admin.deletion.erasedTitle')}
          message={t('admin.deletion.erased', { when: moment(person.erased_at) })}
        />
      ) : (
        <>
          <PersonFacts person={person} wards={wards} />
          <PersonActions person={person} />
        </>
      )}
      <Section
        title={t('admin.person.history')}
        action={{ label: t('common.viewAll'), onPress: () => navigation.push('AuditLog', { userId: id }) }}
      >
        <Loaded compact query={history}>
          {(events) => (
            <RowGroup>
              {events.map((event) => (
                <EventRow key={event.id} dated event={event} />
              ))}
            </RowGroup>
          )}
        </Loaded>
      </Section>
    </Screen>
  );
}
