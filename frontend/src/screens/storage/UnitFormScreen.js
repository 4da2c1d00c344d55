import { foldText, UNIT_TYPES, unitSchema } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import {
  Choices,
  FormField,
  NeedsConnection,
  Panel,
  Screen,
  Text,
  toast,
  useRecordForm,
} from '../../components/common';
import { ArchiveButton } from '../../components/storage/ArchiveButton';
import { UNIT_LOOKS } from '../../components/storage/unitTypes';
import { WithUnit } from '../../components/storage/WithUnit';
import { SaveButton } from '../../components/witness/SaveButton';
import { useLeave } from '../../hooks/navigation';
import { useWard } from '../../hooks/session';
import { useStock } from '../../hooks/stock';
import { useSaveUnit } from '../../hooks/storage';

function UnitForm({ unit, navigation }) {
  const { t } = useTranslation();
  const leave = useLeave();
  const saving = useSaveUnit(unit?.id);
  const others = useStock().data?.units.filter(({ id }) => id !== unit?.id) ?? [];

  const form = useRecordForm({
    schema: unitSchema,
    values: { name: unit?.name ?? '', type: unit?.type ?? UNIT_TYPES[0] },
    saving,
    onSaved({ name }) {
      toast.done(t('storage.unitForm.saved', { name }));
      leave();
    },
  });
  const taken = !form.busy && others.some(({ name }) => foldText(name) === foldText(form.typed.name));
  const types = UNIT_TYPES.map((value) => ({
    value,
    label: t(`storage.types.${value}`),
    icon: UNIT_LOOKS[value].icon,
  }));

  return (
    <Screen
      title={t(unit ? 'storage.unit.edit' : 'storage.unitForm.newTitle')}
      subtitle={useWard().name}
      unsaved={form.unsaved}
      footer={<SaveButton label={t('common.save')} busy={form.busy} onPress={form.submit} />}
    >
      <NeedsConnection what={t('storage.unitForm.what')}>
        <Panel gap="lg">
          <FormField
            control={form.control}
            name="name"
            label={t('storage.unitForm.name')}
            hint={t(taken ? 'storage.unitForm.nameTaken' : 'storage.unitForm.nameHint')}
            hintTone={taken ? 'warning' : undefined}
          />
          <FormField
            control={form.control}
            name="type"
            as={Choices}
            label={t('storage.unitForm.type')}
            options={types}
          />
        </Panel>
        {unit?.compartments.some(({ quantity }) => quantity > 0) ? (
          <Text variant="caption" align="center">
            {t('storage.unitForm.holdsStock')}
          </Text>
        ) : (
          unit && (
            <ArchiveButton
              name={unit.name}
              label={t('storage.unitForm.archive')}
              message={t('storage.unitForm.archiveMessage')}
              saving={saving}
              onArchived={() => navigation.popTo('Tabs', { screen: 'Storage' })}
            />
          )
        )}
      </NeedsConnection>
    </Screen>
  );
}

export function UnitFormScreen({ route, navigation }) {
  const id = route.params?.id;
  const form = (unit) => <UnitForm unit={unit} navigation={navigation} />;
  return id ? (
    <WithUnit keeps id={id}>
      {form}
    </WithUnit>
  ) : (
    form()
  );
}
