import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemPicker } from '../../components/catalog/ItemPicker';
import { Choices } from '../../components/common';
import { useCatalog } from '../../hooks/items';

const FILTERS = {
  all: () => true,
  restricted: (item) => item.restricted,
  inactive: (item) => !item.active,
};

export function CatalogScreen({ navigation }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'catalog' });
  const [filter, setFilter] = useState('all');
  const count = useCatalog().data?.length;
  const options = Object.keys(FILTERS).map((value) => ({ value, label: t(`filters.${value}`) }));
  return (
    <ItemPicker
      title={t('title')}
      subtitle={count > 0 && t('count', { count })}
      only={FILTERS[filter]}
      filters={
        count > 0 && (
          <Choices unlabelled label={t('show')} options={options} value={filter} onChange={setFilter} />
        )
      }
      onChoose={({ id }) => navigation.push('ItemForm', { id })}
    />
  );
}
