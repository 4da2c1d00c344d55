import { useNavigation } from '@react-navigation/native';
import { itemTitle } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EventRow } from '../../components/admin/EventRow';
import { Choices, QueryList, Screen } from '../../components/common';
import { EntryList, subjectOf } from '../../components/entries/EntryList';
import { useEntries, useWardEvents } from '../../hooks/entries';
import { useWard } from '../../hooks/session';
import { useTimeText } from '../../hooks/timeText';

const VIEWS = ['entries', 'events'];

const DESTINATIONS = {
  iv: (event) => ['Bag', { id: event.subject_id }],
  lot: ({ details }) => ['Trace', { lot: details.lot ?? details.to?.lot }],
  register: (event) => ['Register', { compartmentId: event.subject_id, itemId: event.details.item_id }],
};

function WardEvents({ header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dayName, dayOf } = useTimeText();
  function renderRow(event) {
    const destination = DESTINATIONS[event.subject_type]?.(event);
    return <EventRow event={event} onPress={destination && (() => navigation.navigate(...destination))} />;
  }
  return (
    <QueryList
      query={useWardEvents()}
      header={header}
      headingOf={(event) => dayName(dayOf(event.created_at))}
      renderRow={renderRow}
      empty={{ icon: 'people', title: t('activity.noEventsTitle'), message: t('activity.noEventsMessage') }}
    />
  );
}

/** The ward's entries and events, or with a `compartmentId` or `patientId` only those entries. */
export function ActivityScreen({ route }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'activity' });
  const ward = useWard();
  const { compartmentId, patientId } = route.params ?? {};
  const about = subjectOf({ compartmentId, patientId });
  const entries = useEntries({ compartmentId, patientId });
  const [view, setView] = useState(VIEWS[0]);

  const first = entries.data?.[0];
  const subject = first && (compartmentId ? itemTitle(first.item) : first.patient_name);
  const header = !about && (
    <Choices
      unlabelled
      label={t('show')}
      options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
      value={view}
      onChange={setView}
    />
  );
  return (
    <Screen scroll={false} title={t('title')} subtitle={about ? subject : ward.name}>
      {view === 'events' ? (
        <WardEvents header={header} />
      ) : (
        <EntryList query={entries} about={about} header={header} />
      )}
    </Screen>
  );
}
