import { itemTitle } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportSheet, Notice, NotLoaded, Screen } from '../../components/common';
import { EntryList } from '../../components/entries/EntryList';
import { EntryRow } from '../../components/entries/EntryRow';
import { CountLineRow } from '../../components/register/CountLineRow';
import { paramsOf, RegisterFilters } from '../../components/register/RegisterFilters';
import { RegisterSummary } from '../../components/register/RegisterSummary';
import { ItemHeading, placeName } from '../../components/stock/ItemIdentity';
import { useRegister, useRegisterLines, registerPath } from '../../hooks/registers';
import { dotted } from '../../utils/wording';

// A longer name would fill a small phone with a header that does not scroll away.
const LONGEST_TITLE = 40;

const renderLine = (line) =>
  line.type === 'count' ? <CountLineRow line={line} /> : <EntryRow line={line} about="compartment" />;

export function RegisterScreen({ route: { params: book = {} } }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'register' });
  const [filters, setFilters] = useState({});
  const [exporting, setExporting] = useState(false);
  const params = paramsOf(book, filters);
  const summary = useRegister(book);
  const lines = useRegisterLines(book, params);
  const register = summary.data;
  if (!register) {
    return (
      <Screen title={t('title')}>
        <NotLoaded query={summary} />
      </Screen>
    );
  }

  const name = itemTitle(register.item);
  const fits = name.length <= LONGEST_TITLE;
  const chosen = Object.values(filters).map((filter) => filter.label);
  const header = (
    <>
      {!fits && <ItemHeading item={register.item} />}
      <RegisterSummary book={book} register={register} lines={lines.data} />
      {register.closed && <Notice icon="archive">{t('closedAdvice')}</Notice>}
      <RegisterFilters book={book} filters={filters} onChange={setFilters} />
    </>
  );
  const showAll = { kind: 'soft', label: t('showAll'), onPress: () => setFilters({}) };
  const empty = chosen.length
    ? { icon: 'search', title: t('noMatchTitle'), message: t('noMatchMessage'), action: showAll }
    : { icon: 'book', title: t('emptyTitle'), message: t('emptyMessage') };
  return (
    <Screen
      scroll={false}
      title={fits ? name : t('title')}
      subtitle={dotted(fits && t('title'), placeName(register))}
      actions={[{ icon: 'share-outline', label: t('export.title'), onPress: () => setExporting(true) }]}
    >
      <EntryList
        query={{ ...lines, refetch: () => Promise.all([summary.refetch(), lines.refetch()]) }}
        about="compartment"
        header={header}
        renderRow={renderLine}
        empty={empty}
      />
      <ExportSheet
        visible={exporting}
        title={t('export.title')}
        path={registerPath(book, '/export')}
        params={params}
        captions={t('export.captions', { returnObjects: true })}
        onClose={() => setExporting(false)}
      >
        <Notice>
          {chosen.length ? t('export.filtered', { filters: dotted(...chosen) }) : t('export.whole')}
        </Notice>
      </ExportSheet>
    </Screen>
  );
}
