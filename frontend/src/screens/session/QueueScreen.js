import { isManager, itemTitle } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  Inline,
  Message,
  Notice,
  Row,
  Screen,
  Text,
  toast,
  WindowedList,
} from '../../components/common';
import { UnsentRow } from '../../components/connection/UnsentRow';
import { ReportSheet, UndoSheet } from '../../components/connection/UnsentSheets';
import { useOnline } from '../../hooks/connection';
import { useCanUndo, useDamagedEntries, useSendNow, useUnsentByAuthor } from '../../hooks/queue';
import { useUser } from '../../hooks/session';
import { initialsOf } from '../../utils/wording';

const useWords = () => useTranslation(undefined, { keyPrefix: 'connection.queue' }).t;

const STANDINGS = {
  offline: { icon: 'cloud-offline', tone: 'warning' },
  sending: { icon: 'cloud-upload', tone: 'action' },
  clear: { icon: 'cloud-done', tone: 'success' },
};

function Standing({ isEmpty }) {
  const t = useWords();
  const connected = isEmpty ? 'clear' : 'sending';
  const standing = useOnline() ? connected : 'offline';
  const [title, message] = [t(`${standing}.title`), t(`${standing}.message`)];
  if (isEmpty) return <Message {...STANDINGS[standing]} title={title} message={message} />;
  return (
    <Notice {...STANDINGS[standing]} title={title}>
      {message}
    </Notice>
  );
}

function TryNow({ entry, ...button }) {
  const t = useWords();
  const sending = useSendNow({
    onSuccess: (reached) => reached || toast.note(t('stillOffline')),
    onError: toast.failed,
  });
  return (
    <ActionButton
      {...button}
      icon="refresh"
      label={t('tryNow')}
      busy={sending.isPending}
      onPress={() => sending.mutate(entry?.id)}
    />
  );
}

function RefusedRow({ entry, onReport }) {
  const t = useWords();
  return (
    <UnsentRow entry={entry}>
      <Text variant="note" tone="danger">
        {t('refused', { reason: entry.refusal.message })}
      </Text>
      <Inline wrap gap="sm">
        <TryNow kind="plain" entry={entry} />
        <ActionButton kind="plain" icon="flag" label={t('report')} onPress={() => onReport([entry])} />
      </Inline>
    </UnsentRow>
  );
}

/** Only how many: what a colleague did is not for the next person to read. */
function ColleagueRow({ author: { name, entries, stranded }, onReport }) {
  const t = useWords();
  const user = useUser();
  const stuck = entries.filter((entry) => stranded || entry.refusal);
  const reportable = stuck.filter(({ about }) => isManager(user) && user.ward_ids.includes(about.ward_id));
  return (
    <Row
      letters={initialsOf(name)}
      tone="neutral"
      title={name}
      caption={t(stuck.length ? 'othersStranded' : 'othersWaiting', {
        count: stuck.length || entries.length,
      })}
      trailing={
        reportable.length > 0 && (
          <ActionButton
            kind="plain"
            label={t('report')}
            spoken={t('reportSpoken', { name })}
            onPress={() => onReport(reportable)}
          />
        )
      }
    />
  );
}

export function QueueScreen() {
  const t = useWords();
  const user = useUser();
  const online = useOnline();
  const authors = useUnsentByAuthor();
  const damaged = useDamagedEntries();
  const canUndo = useCanUndo();
  const [undoing, setUndoing] = useState(null);
  const [reporting, setReporting] = useState(null);

  const own = authors.find(({ id }) => id === user.id)?.entries ?? [];
  const isEmpty = !authors.length && !damaged.count;
  const undoButton = (entry) => (
    <ActionButton
      kind="plain"
      label={t('undo')}
      spoken={t('undoSpoken', { item: itemTitle(entry.about.item) })}
      onPress={() => setUndoing(entry)}
    />
  );
  const toEntryRow = (entry) => ({ id: entry.id, group: entry.refusal ? 'needsYou' : 'yours', entry });
  const rows = [
    ...own.filter((entry) => entry.refusal).map(toEntryRow),
    ...own.filter((entry) => !entry.refusal).map(toEntryRow),
    ...authors
      .filter(({ id }) => id !== user.id)
      .map((author) => ({ id: author.id, group: 'others', author })),
  ];
  function renderRow({ entry, author }) {
    if (author) return <ColleagueRow author={author} onReport={setReporting} />;
    if (entry.refusal) return <RefusedRow entry={entry} onReport={setReporting} />;
    return <UnsentRow entry={entry} trailing={canUndo(entry) && undoButton(entry)} />;
  }
  const header = !isEmpty && (
    <>
      <Standing />
      {damaged.count > 0 && (
        <Notice
          tone="danger"
          title={t('damagedTitle', { count: damaged.count })}
          action={{ label: t('damagedDone'), onPress: damaged.discard }}
        >
          {t('damaged')}
        </Notice>
      )}
    </>
  );
  return (
    <Screen
      scroll={false}
      title={t('title')}
      footer={(!online || authors.length > 0) && <TryNow grow kind="soft" />}
    >
      <WindowedList
        header={header}
        rows={rows}
        headingOf={(row) => t(row.group)}
        renderRow={renderRow}
        ListEmptyComponent={isEmpty && <Standing isEmpty />}
      />
      {undoing && <UndoSheet entry={undoing} onClose={() => setUndoing(null)} />}
      {reporting && <ReportSheet entries={reporting} onClose={() => setReporting(null)} />}
    </Screen>
  );
}
