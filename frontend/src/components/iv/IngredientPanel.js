import { formatAccounted, formatDose, formatQuantity, hasDose } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/clock';
import { useTimeText } from '../../hooks/timeText';
import {
  CheckRow,
  Choices,
  DoseField,
  Inline,
  LotFlag,
  Notice,
  Panel,
  QuantityField,
  RoundButton,
  Stack,
  Text,
} from '../common';
import { LastDispenseNote, LookAlikeNote } from '../dispense/SafetyNotes';
import { ItemHeading, placeName } from '../stock/ItemIdentity';
import { dotted } from '../../utils/wording';

const DOSE_UNITS = ['mg', 'g', 'micrograms', 'mmol', 'units', 'mL'];

const useWords = () => useTranslation(undefined, { keyPrefix: 'iv.ingredient' }).t;

function SourceChoice({ ingredient: { item, sources, source }, onChange, showErrors }) {
  const t = useWords();
  const { ago } = useTimeText();
  if (!sources.length || (source?.shelf && sources.length === 1)) return null;
  const labelOf = ({ lot, shelf, amount, occurred_at: at }) =>
    shelf
      ? t('fromShelf', { lot, place: shelf.label })
      : t('fromDispense', { lot, amount: formatAccounted(amount, item), ago: ago(at) });
  return (
    <Choices
      label={t(sources[0].shelf ? 'whichLot' : 'whichPack')}
      options={sources.map((option) => ({ value: option.key, label: labelOf(option) }))}
      value={source?.key}
      onChange={(key) => onChange({ source: key, wasteRest: false, count: '' })}
      error={showErrors && !source && t('chooseSource')}
    />
  );
}

function DoseFields({ ingredient: { entry, item, unit, doseText }, onChange, showErrors }) {
  const t = useWords();
  return (
    <>
      {!hasDose(item) && (
        <Choices
          label={t('unit')}
          options={[...new Set([...DOSE_UNITS, unit])].map((value) => value && { value, label: value })}
          value={unit}
          onChange={(value) => onChange({ unit: value })}
          error={showErrors && !unit && t('chooseUnit')}
        />
      )}
      {Boolean(unit) && (
        <DoseField
          label={t('dose')}
          unit={unit}
          value={doseText}
          onChange={(dose) => onChange({ dose, wasteRest: false })}
          showErrors={showErrors}
        />
      )}
      {!hasDose(item) && (
        <QuantityField
          label={t('quantity')}
          item={item}
          value={entry.quantity}
          onChange={(quantity) => onChange({ quantity })}
          showErrors={showErrors}
        />
      )}
    </>
  );
}

function WhatToTake({ ingredient: { item, source, draws, earlierLot } }) {
  const t = useWords();
  const today = useToday();
  const words = ({ lot, quantity }) =>
    source.shelf ? t('take', { lot, quantity: formatQuantity(quantity, item) }) : t('linked', { lot });
  return (
    <>
      {(source.shelf ? draws : [source]).map((draw, index) => (
        <Inline key={index} wrap spread gap="xs">
          <Text variant="label">{words(draw)}</Text>
          <LotFlag lot={draw} today={today} />
        </Inline>
      ))}
      {earlierLot && <Notice tone="warning">{t('earlierLot', { lot: earlierLot.lot })}</Notice>}
    </>
  );
}

/** One ingredient of a bag being made. `action` is the round button that changes or removes it. */
export function IngredientPanel({ patient, action, error, onLayout, ...form }) {
  const { t } = useTranslation();
  const { ingredient, onChange, showErrors } = form;
  const { entry, item, isBase, source, rest, problem = error } = ingredient;
  return (
    <Stack onLayout={onLayout}>
      <Panel gap="sm">
        <Inline gap="sm" align="flex-start">
          <Stack grow>
            <ItemHeading item={item} caption={dotted(item.form, source?.shelf && placeName(source.shelf))} />
          </Stack>
          <RoundButton {...action} />
        </Inline>
        {!isBase && <LastDispenseNote patient={patient} item={item} />}
        {!isBase && <LookAlikeNote item={item} />}
        <SourceChoice {...form} />
        {!isBase && <DoseFields {...form} />}
        {source && <WhatToTake ingredient={ingredient} />}
        {Boolean(problem || !ingredient.sources.length) && (
          <Notice alert tone="danger">
            {problem ?? t('iv.ingredient.notStocked')}
          </Notice>
        )}
        {rest && (
          <CheckRow
            label={t('dispense.wasteRest', { rest: formatDose(rest, item.dose_unit) })}
            hint={!entry.wasteRest && t('dispense.staysOpen')}
            value={entry.wasteRest}
            onChange={(wasteRest) => onChange({ wasteRest })}
          />
        )}
        {ingredient.takesCount && entry.recounting && <Notice tone="warning">{t('dispense.recount')}</Notice>}
        {ingredient.takesCount && (
          <QuantityField
            plain
            allowZero
            label={t('dispense.count', { label: source.shelf.label })}
            caption={t('dispense.countCaption')}
            item={item}
            value={entry.count}
            onChange={(count) => onChange({ count })}
            showErrors={showErrors}
          />
        )}
      </Panel>
    </Stack>
  );
}
