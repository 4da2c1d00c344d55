import {
  itemSchema,
  itemTitle,
  looksControlled,
  perShownUnit,
  perStockUnit,
  readDecimal,
} from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useAddItem } from '../../hooks/items';
import { useLeave } from '../../hooks/navigation';
import { toast, useRecordForm } from '../common';
import { useSaving } from '../witness/useSaving';

// No schema takes this, and the field itself says what is wrong.
const UNREADABLE = '?';
const NEW_ITEM = {
  name: '',
  strength: '',
  form: '',
  kind: 'medicine',
  unit: '',
  restricted: null,
  barcodes: [],
};

// A liquid's content and cost are typed for each mL, as its label gives them, and stored for each measure.
const typedFrom = (item) => ({
  name: item.name,
  strength: item.strength,
  form: item.form,
  kind: item.kind,
  restricted: item.restricted,
  unit: item.unit,
  dose_per_unit: item.dose_per_unit ? perShownUnit(item.dose_per_unit, item) : '',
  dose_unit: item.dose_unit ?? 'mg',
  unit_cost: item.unit_cost ? perShownUnit(item.unit_cost, item) : '',
  code: item.code ?? '',
  barcodes: item.barcodes.map(({ barcode, pack_size }) => ({ barcode, pack_size })),
});

/** Until someone says otherwise, a new item's name decides. */
const isRestricted = (typed) => typed.restricted ?? looksControlled(typed.name);

function bodyFrom(typed) {
  function amount(text) {
    const { value } = readDecimal(text);
    if (value) return perStockUnit(value, typed);
    return text ? UNREADABLE : null;
  }
  return {
    ...typed,
    restricted: isRestricted(typed),
    dose_per_unit: amount(typed.dose_per_unit),
    dose_unit: typed.dose_per_unit ? typed.dose_unit : null,
    unit_cost: amount(typed.unit_cost),
    code: typed.code || null,
  };
}

export function useItemForm(item) {
  const { t } = useTranslation(undefined, { keyPrefix: 'catalog.form' });
  const leave = useLeave();
  const adding = useAddItem();

  function finish(saved) {
    toast.done(t('saved', { item: itemTitle(saved) }));
    leave();
  }
  const changing = useSaving({
    onSaved: ({ data }) => finish(data),
    onRefused: (error) => form.showRefusal(error),
  });
  const change = (body) =>
    changing.save({
      method: 'patch',
      path: `/items/${item.id}`,
      body,
      witnessed: body.restricted === false,
      label: t('label', { item: itemTitle(item) }),
    });

  const form = useRecordForm({
    schema: itemSchema,
    values: typedFrom(item ?? NEW_ITEM),
    toBody: bodyFrom,
    ...(item ? { changesOnly: true, saving: { mutateAsync: change } } : { saving: adding, onSaved: finish }),
  });
  return { ...form, restricted: isRestricted(form.typed), witnessStep: changing.witnessStep };
}
