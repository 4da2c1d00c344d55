import { itemTitle } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FixedFacts,
  NameFields,
  RestrictionField,
  StockUnitFields,
  SupplyFields,
} from '../../components/catalog/ItemFields';
import { useItemForm } from '../../components/catalog/useItemForm';
import {
  ActionButton,
  ConfirmSheet,
  NeedsConnection,
  Notice,
  NotLoaded,
  Screen,
} from '../../components/common';
import { SaveButton } from '../../components/witness/SaveButton';
import { useItemToEdit } from '../../hooks/items';
import { dotted } from '../../utils/wording';

const useWords = () => useTranslation(undefined, { keyPrefix: 'catalog.form' }).t;

function ItemForm({ item }) {
  const t = useWords();
  const form = useItemForm(item);
  const [asking, setAsking] = useState(false);
  const lifting = item?.restricted && !form.restricted;

  function setActive(active) {
    setAsking(false);
    form.submit({ active });
  }

  return (
    <Screen
      title={t(item ? 'editTitle' : 'newTitle')}
      subtitle={dotted(item?.strength, item?.form, t('subtitle'))}
      unsaved={form.unsaved}
      footer={<SaveButton label={t('save')} witnessed={lifting} busy={form.busy} onPress={form.submit} />}
    >
      <NeedsConnection what={t('what')}>
        {item?.active === false && (
          <Notice tone="warning" action={{ label: t('activate'), onPress: () => setActive(true) }}>
            {t('inactive')}
          </Notice>
        )}
        <NameFields form={form} item={item} />
        <RestrictionField form={form} item={item} />
        {item?.has_moved ? <FixedFacts form={form} item={item} /> : <StockUnitFields form={form} />}
        <SupplyFields form={form} />
        {item?.active && (
          <ActionButton kind="plain" icon="ban" label={t('deactivate')} onPress={() => setAsking(true)} />
        )}
      </NeedsConnection>
      {asking && (
        <ConfirmSheet
          visible
          title={t('deactivateTitle', { item: itemTitle(item) })}
          message={t('deactivateMessage')}
          confirm={{ label: t('deactivateConfirm'), onPress: () => setActive(false) }}
          onClose={() => setAsking(false)}
        />
      )}
      {form.witnessStep}
    </Screen>
  );
}

export function ItemFormScreen({ route }) {
  const t = useWords();
  const id = route.params?.id;
  const query = useItemToEdit(id);
  if (!id || query.data) return <ItemForm item={query.data} />;
  return (
    <Screen title={t('editTitle')}>
      <NotLoaded query={query} />
    </Screen>
  );
}
