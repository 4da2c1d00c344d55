import { useNavigation } from '@react-navigation/native';
import { MAX_ADDITIVES } from '@twinlatch/rules';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Loaded, NeedsConnection, RoundButton, Screen, toast } from '../../components/common';
import { BagTimesPanel } from '../../components/iv/BagTimesPanel';
import { resolveEntry } from '../../components/iv/ingredientDraft';
import { IngredientPanel } from '../../components/iv/IngredientPanel';
import { PatientPanel } from '../../components/patients/PatientIdentity';
import { SaveButton } from '../../components/witness/SaveButton';
import { useSaving } from '../../components/witness/useSaving';
import { useLinkable } from '../../hooks/bags';
import { useToday } from '../../hooks/clock';
import { useStock } from '../../hooks/stock';
import { buzzSaved } from '../../services/haptics';
import { useLook } from '../../theme';

function requestFor(patient, ingredients, times) {
  const [base, ...additives] = ingredients.flatMap(({ parts }) => parts);
  return {
    patient_id: patient.id,
    base_lot_id: base.stock_lot_id,
    base_dispense_id: base.dispense_id,
    base_counted: base.counted,
    additives,
    ...times,
  };
}

/** `onPick` asks for another patient, base or additive to be chosen. */
export function RecipeStep({ patient, entries, setEntries, times, justAdded, onPick, ...screen }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'iv.register' });
  const navigation = useNavigation();
  const { space } = useLook();
  const today = useToday();
  const stock = useStock();
  const linkable = useLinkable(patient.id);
  const scroll = useRef(null);
  const toShow = useRef(justAdded);
  const countDiffers = useRef(false);
  const [tried, setTried] = useState(false);
  const saving = useSaving({
    onSaved({ data }) {
      buzzSaved();
      navigation.replace('BagLabel', { id: data.id, fresh: countDiffers.current ? 'miscounted' : 'yes' });
    },
  });

  const ward = {
    compartments: stock.data?.compartments ?? [],
    linkable: linkable.data ?? [],
    today,
    past: Boolean(times.typed.earlier),
  };
  const ingredients = entries.map((entry, index) => resolveEntry(entry, ward, { isBase: index === 0 }));
  const lots = ingredients.flatMap(({ source }) => source ?? []);
  const witnessed = ingredients.some((ingredient) => ingredient.witnessed);

  function showIfNew({ nativeEvent: { layout } }) {
    if (toShow.current) scroll.current?.scrollTo({ y: layout.y - space.huge, animated: false });
    toShow.current = false;
  }

  function beforeWitness(preview) {
    countDiffers.current = preview.count_differs;
    if (!preview.count_differs || entries.some((entry) => entry.recounting)) return true;
    setEntries(entries.map((entry) => ({ ...entry, count: '', recounting: true })));
    setTried(false);
    toast.note(t('recount'));
    return false;
  }

  function save() {
    if (!linkable.data) return linkable.refetch();
    setTried(true);
    const unfinished = ingredients.find(({ parts }) => !parts);
    const timeFields = times.readForSaving(lots);
    if (unfinished) return toast.note(t('unfinished', { item: unfinished.item.name }));
    if (!timeFields) return scroll.current.scrollToEnd();
    const body = requestFor(patient, ingredients, timeFields);
    return saving.save({ path: '/iv', body, witnessed, beforeWitness, label: t('operation') });
  }

  const panelFor = (ingredient, index) => {
    const others = (changed) => entries.flatMap((entry, at) => (at === index ? changed : entry));
    const action = index
      ? {
          icon: 'trash-outline',
          label: t('remove', { item: ingredient.item.name }),
          onPress: () => setEntries(others([])),
        }
      : { icon: 'swap-horizontal', label: t('changeBase'), onPress: () => onPick('base') };
    return (
      <IngredientPanel
        key={index}
        patient={patient}
        ingredient={ingredient}
        action={action}
        error={saving.error?.fields?.[index ? `additives[${index - 1}]` : 'base_lot_id']}
        showErrors={tried}
        onLayout={index === entries.length - 1 ? showIfNew : undefined}
        onChange={(changes) => setEntries(others({ ...ingredient.entry, ...changes }))}
      />
    );
  };

  const changePatient = (
    <RoundButton icon="swap-horizontal" label={t('changePatient')} onPress={() => onPick('patient')} />
  );
  return (
    <Screen
      {...screen}
      unsaved
      scrollRef={scroll}
      footer={<SaveButton label={t('save')} witnessed={witnessed} busy={saving.busy} onPress={save} />}
    >
      <NeedsConnection what={t('what')}>
        <PatientPanel patient={patient} trailing={changePatient} />
        <Loaded compact query={stock.data ? linkable : stock}>
          {() => ingredients.map(panelFor)}
        </Loaded>
        {entries.length <= MAX_ADDITIVES && (
          <ActionButton kind="soft" icon="add" label={t('add')} onPress={() => onPick('additive')} />
        )}
        <BagTimesPanel times={times} lots={lots} showErrors={tried} />
      </NeedsConnection>
      {saving.witnessStep}
    </Screen>
  );
}
