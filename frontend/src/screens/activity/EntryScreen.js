import { mayReverse, secondSigner } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { ActionButton, Loaded, Notice, Screen } from '../../components/common';
import { EntryDetail } from '../../components/entries/EntryDetail';
import { DoseSequel, EntryLinks, EntryNotices } from '../../components/entries/EntryLinks';
import { actionOf } from '../../components/entries/entryText';
import { useNow } from '../../hooks/clock';
import { useEntry } from '../../hooks/entries';
import { useUser } from '../../hooks/session';
import { useTimeText } from '../../hooks/timeText';

const stands = (entry) => !entry.reversed_by && !entry.reverses && secondSigner(entry).state !== 'disputed';

const dispensesIn = (entries) => [...new Set(entries.map((entry) => entry.dispense_id).filter(Boolean))];

export function EntryScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { moment } = useTimeText();
  const { id } = route.params ?? {};
  const user = useUser();
  const now = useNow();
  const query = useEntry(id);
  const first = query.data?.entries[0];
  const correctable = first && stands(first) && mayReverse(user, first, now);

  const title = first && (first.type === 'transfer' ? t('activity.transfer') : actionOf(t, first));
  const footer = correctable && (
    <ActionButton
      grow
      kind="soft"
      icon="create"
      label={t('activity.correct.title')}
      onPress={() => navigation.navigate('CorrectEntry', { id })}
    />
  );
  return (
    <Screen
      title={title ?? t('activity.entry')}
      subtitle={first && moment(first.occurred_at)}
      footer={footer}
    >
      <Loaded query={query}>
        {({ entries }) => (
          <>
            <EntryNotices entry={first} />
            <EntryDetail entries={entries} />
            {stands(first) &&
              dispensesIn(entries).map((dispenseId) => (
                <DoseSequel key={dispenseId} dispenseId={dispenseId} operationId={id} />
              ))}
            <EntryLinks entries={entries} />
            {stands(first) && !correctable && <Notice>{t('activity.correct.notYours')}</Notice>}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
