import {
  formatDose,
  ITEM_KINDS,
  itemSearchText,
  looksControlled,
  measureOf,
  quantityParts,
} from '@twinlatch/rules';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalog } from '../../hooks/items';
import { CheckRow, Choices, DoseField, Facts, FormField, Notice, Panel } from '../common';
import { BarcodesField } from './BarcodesField';
import { KIND_ICONS } from './ItemPicker';

const MEASURES = ['0.05 mL', '0.1 mL', '0.5 mL', '1 mL'];
const DOSE_UNITS = ['mg', 'microgram', 'g', 'unit', 'mmol', 'mL'];

const useWords = () => useTranslation(undefined, { keyPrefix: 'catalog' }).t;

/** An imported item may have a value that is not one of the usual ones. */
const optionsWith = (current, usual) =>
  [...new Set([...usual, current])].map((value) => ({ value, label: value }));

const identity = ({ name, strength, form }) => itemSearchText({ name, strength, form });

/** The item as typed so far, with a word in place of a unit that is still blank. */
function useDraft({ typed }) {
  const t = useWords();
  const draft = { ...typed, unit: typed.unit.trim() || t('form.someUnit') };
  const { poured, name } = measureOf(draft);
  return { draft, poured, one: poured ? name : quantityParts(1, draft).unit };
}

export function NameFields({ form, item }) {
  const t = useWords();
  const { control } = form;
  const catalog = useCatalog().data;
  const taken = useMemo(
    () => new Set(catalog?.filter(({ id }) => id !== item?.id).map(identity)),
    [catalog, item?.id],
  );
  const kinds = ITEM_KINDS.map((value) => ({ value, label: t(`kinds.${value}`), icon: KIND_ICONS[value] }));
  return (
    <Panel gap="lg">
      <FormField
        control={control}
        name="name"
        label={t('form.name')}
        hint={t('form.nameHint')}
        autoCapitalize="none"
      />
      {!item?.has_moved && (
        <>
          <FormField
            optional
            control={control}
            name="strength"
            label={t('form.strength')}
            placeholder={t('form.strengthHint')}
            autoCapitalize="none"
          />
          <FormField
            optional
            control={control}
            name="form"
            label={t('form.form')}
            placeholder={t('form.formHint')}
          />
        </>
      )}
      {taken.has(identity(form.typed)) && !form.busy && <Notice tone="warning">{t('form.twin')}</Notice>}
      <FormField control={control} name="kind" as={Choices} label={t('form.kind')} options={kinds} />
    </Panel>
  );
}

export function RestrictionField({ form, item }) {
  const t = useWords();
  const { restricted, typed } = form;
  const lifting = item?.restricted && !restricted;
  return (
    <Panel gap="sm">
      <CheckRow
        label={t('form.restricted')}
        hint={t('form.restrictedHint')}
        value={restricted}
        onChange={(value) => form.set('restricted', value)}
      />
      {restricted && typed.restricted === null && <Notice tone="restricted">{t('form.guessed')}</Notice>}
      {!restricted && looksControlled(typed.name) && (
        <Notice tone="warning">{t('form.usuallyRestricted')}</Notice>
      )}
      {lifting && <Notice tone="restricted">{t('form.lifting')}</Notice>}
    </Panel>
  );
}

export function StockUnitFields({ form }) {
  const t = useWords();
  const { control, typed } = form;
  const { poured, one } = useDraft(form);
  // While "mL" is being typed as a unit, its field must stay.
  const measured = poured && /^\d/.test(typed.unit);
  return (
    <Panel gap="lg" title={t('form.counting')} icon="cube">
      <Choices
        unlabelled
        label={t('form.counting')}
        options={[
          { value: false, label: t('form.whole') },
          { value: true, label: t('form.poured') },
        ]}
        value={measured}
        onChange={(chosen) => chosen !== measured && form.set('unit', chosen ? MEASURES[1] : '')}
      />
      {measured ? (
        <FormField
          control={control}
          name="unit"
          as={Choices}
          label={t('form.measure')}
          hint={t('form.measureHint')}
          options={optionsWith(typed.unit, MEASURES)}
        />
      ) : (
        <FormField
          control={control}
          name="unit"
          label={t('form.unit')}
          hint={t('form.unitHint')}
          autoCapitalize="none"
        />
      )}
      <FormField
        control={control}
        name="dose_per_unit"
        as={DoseField}
        unit={typed.dose_unit}
        label={t('form.content', { one })}
        caption={t('form.contentHint')}
      />
      {Boolean(typed.dose_per_unit) && (
        <FormField
          control={control}
          name="dose_unit"
          as={Choices}
          label={t('form.doseUnit')}
          options={optionsWith(typed.dose_unit, DOSE_UNITS)}
        />
      )}
    </Panel>
  );
}

export function FixedFacts({ form, item }) {
  const t = useWords();
  const { poured, one } = useDraft(form);
  return (
    <Panel title={t('form.fixedTitle')} icon="lock-closed">
      <Facts
        bare
        facts={[
          [t('form.strength'), item.strength],
          [t('form.form'), item.form],
          [t(poured ? 'form.measure' : 'form.unit'), item.unit],
          [
            t('form.content', { one }),
            item.dose_per_unit && formatDose(form.typed.dose_per_unit, item.dose_unit),
          ],
        ]}
      />
      <Notice>{t('form.fixed')}</Notice>
    </Panel>
  );
}

export function SupplyFields({ form }) {
  const t = useWords();
  const { control } = form;
  const { draft, one } = useDraft(form);
  return (
    <>
      <Panel title={t('barcodes.title')} icon="barcode">
        <FormField control={control} name="barcodes" as={BarcodesField} item={draft} />
      </Panel>
      <Panel gap="lg" title={t('form.ordering')} icon="cart">
        <FormField
          allowZero
          control={control}
          name="unit_cost"
          as={DoseField}
          unit=""
          label={t('form.cost', { one })}
          caption={t('form.costHint')}
        />
        <FormField
          optional
          control={control}
          name="code"
          label={t('form.code')}
          hint={t('form.codeHint')}
          autoCapitalize="characters"
        />
      </Panel>
    </>
  );
}
