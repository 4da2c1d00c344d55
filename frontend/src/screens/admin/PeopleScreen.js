import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonRow } from '../../components/admin/PersonParts';
import { Choices, QueryList, Screen, SearchField, Stack } from '../../components/common';
import { usePeople } from '../../hooks/people';
import { useSettledText } from '../../hooks/search';
import { useAllWards } from '../../hooks/wards';

const FILTERS = [undefined, 'invited', 'inactive', 'deletion_requested'];

export function PeopleScreen({ navigation, route }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.people' });
  const [search, setSearch] = useState('');
  const status = FILTERS.find((filter) => filter === route.params?.status);
  const q = useSettledText(search).trim();
  const wardId = route.params?.wardId;
  const people = usePeople({ q, status, ward_id: wardId });
  const wards = useAllWards().data;
  const empty = `empty.${q ? 'search' : (status ?? 'all')}`;

  return (
    <Screen
      scroll={false}
      title={t('title')}
      subtitle={wardId ? wards?.find(({ id }) => id === wardId)?.name : t('subtitle')}
      actions={[{ icon: 'person-add', label: t('invite'), onPress: () => navigation.navigate('PersonForm') }]}
    >
      <QueryList
        query={people}
        header={
          <Stack gap="sm">
            <SearchField label={t('search')} value={search} onChange={setSearch} />
            <Choices
              unlabelled
              label={t('show')}
              options={FILTERS.map((value) => ({ value, label: t(`filters.${value ?? 'all'}`) }))}
              value={status}
              onChange={(chosen) => navigation.setParams({ status: chosen })}
            />
          </Stack>
        }
        renderRow={(person) => (
          <PersonRow
            person={person}
            wards={wards}
            onPress={() => navigation.navigate('Person', { id: person.id })}
          />
        )}
        empty={{ icon: q ? 'search' : 'people', title: t(`${empty}.title`), message: t(`${empty}.message`) }}
      />
    </Screen>
  );
}
