import { compartmentSchema, nextLabel, quantityParts, readQuantity } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemPicker } from '../../components/catalog/ItemPicker';
import {
  ActionButton,
  FormField,
  NeedsConnection,
  Panel,
  QuantityField,
  Screen,
  Text,
  toast,
  useRecordForm,
} from '../../components/common';
import { ItemHeading } from '../../components/stock/ItemIdentity';
import { ArchiveButton } from '../../components/storage/ArchiveButton';
import { WithUnit } from '../../components/storage/WithUnit';
import { SaveButton } from '../../components/witness/SaveButton';
import { useCatalog } from '../../hooks/items';
import { useLeave } from '../../hooks/navigation';
import { useSaveCompartment } from '../../hooks/storage';

const useWords = () => useTranslation(undefined, { keyPrefix: 'storage.compartmentForm' }).t;

const isActive = (item) => item.active;

function Levels({ form, item }) {
  const t = useWords();
  return (
    <Panel title={t('levelsIn', { units: quantityParts(2, item).unit })} icon="speedometer">
      {['par', 'max'].map((level) => (
        <FormField
          key={level}
          allowZero
          as={QuantityField}
          control={form.control}
          name={`${level}_level`}
          item={item}
          label={t(level)}
          caption={t(`${level}Caption`)}
          showErrors={form.tried}
        />
      ))}
    </Panel>
  );
}

function CompartmentForm({ unit, id, suggested, navigation }) {
  const t = useWords();
  const leave = useLeave();
  const [known] = useState(() => unit.compartments.find((compartment) => compartment.id === id));
  const saving = useSaveCompartment(unit.id, known?.id);
  const [item, setItem] = useState(known?.item ?? suggested);
  const [choosing, setChoosing] = useState(!item);
  const shown = (level) => (known ? quantityParts(known[level], known.item).amount : '');

  const form = useRecordForm({
    schema: compartmentSchema,
    values: {
      label: known?.label ?? nextLabel(unit.compartments.at(-1)?.label),
      item_id: item?.id,
      par_level: shown('par_level'),
      max_level: shown('max_level'),
    },
    toBody: (typed) => ({
      ...typed,
      par_level: readQuantity(typed.par_level, item).value,
      max_level: readQuantity(typed.max_level, item).value,
    }),
    saving,
    onSaved({ label }) {
      toast.done(t('saved', { label }));
      leave();
    },
  });

  function choose(chosen) {
    setItem(chosen);
    form.set('item_id', chosen.id);
    setChoosing(false);
  }

  if (choosing) {
    return (
      <ItemPicker
        title={t('chooseItem')}
        subtitle={unit.name}
        only={isActive}
        onChoose={choose}
        onStepBack={item && (() => setChoosing(false))}
      />
    );
  }
  const stocked = known?.quantity > 0;
  return (
    <Screen
      title={t(known ? 'editTitle' : 'newTitle')}
      subtitle={unit.name}
      unsaved={form.unsaved}
      footer={<SaveButton label={t('save')} busy={form.busy} onPress={form.submit} />}
    >
      <NeedsConnection what={t('what')}>
        <Panel gap="sm">
          <ItemHeading item={item} />
          {!stocked && <ActionButton kind="soft" label={t('changeItem')} onPress={() => setChoosing(true)} />}
        </Panel>
        <Panel>
          <FormField control={form.control} name="label" label={t('label')} hint={t('labelHint')} />
        </Panel>
        <Levels form={form} item={item} />
        {stocked && (
          <Text variant="caption" align="center">
            {t('holdsStock')}
          </Text>
        )}
        {known && !stocked && (
          <ArchiveButton
            name={known.label}
            label={t('archive')}
            message={t('archiveMessage')}
            saving={saving}
            onArchived={() => navigation.popTo('Unit', { id: unit.id })}
          />
        )}
      </NeedsConnection>
    </Screen>
  );
}

export function CompartmentFormScreen({ route, navigation }) {
  const { unitId, id, itemId } = route.params ?? {};
  const suggested = useCatalog().data?.find((item) => item.id === itemId);
  return (
    <WithUnit keeps id={unitId}>
      {(unit) => <CompartmentForm unit={unit} id={id} suggested={suggested} navigation={navigation} />}
    </WithUnit>
  );
}
