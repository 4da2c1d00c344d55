import { balanceAfter, formatDay, formatQuantity, needsLot, refusedDispense } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../utils/wording';
import { Choices, DayField, Notice, Panel, TextField } from '../common';
import { OTHER_LOT } from './useResolution';

function LotFields({ discrepancy: { item, outstanding }, resolution, tried }) {
  const { t } = useTranslation();
  const { form, change, lots, typesLot, body } = resolution;
  const options = [
    ...lots.map(({ id, lot, expiry, quantity, missing }) => ({
      value: id,
      label: dotted(
        lot ? t('common.stock.lot', { lot }) : t('common.stock.noLot'),
        expiry && formatDay(expiry),
        missing ? t('common.stock.missing') : formatQuantity(quantity, item),
      ),
    })),
    outstanding > 0 && { value: OTHER_LOT, label: t('discrepancies.resolve.otherLot') },
  ];
  const optional = !needsLot(item);
  return (
    <>
      {lots.length > 0 && (
        <Choices
          label={t(outstanding > 0 ? 'discrepancies.resolve.extraLot' : 'discrepancies.resolve.shortLot')}
          options={options}
          value={form.lotId}
          onChange={(lotId) => change({ lotId })}
          error={tried && !body && !typesLot && t('discrepancies.resolve.chooseLot')}
        />
      )}
      {typesLot && (
        <>
          <TextField
            label={t('discrepancies.resolve.lot')}
            optional={optional}
            autoCapitalize="characters"
            maxLength={60}
            value={form.lot}
            onChange={(lot) => change({ lot })}
            error={tried && !optional && !form.lot.trim() && t('discrepancies.resolve.typeLot')}
          />
          <DayField
            label={t('discrepancies.resolve.expiry')}
            optional={optional}
            value={form.expiry}
            onChange={(expiry) => change({ expiry })}
            showErrors={tried}
          />
        </>
      )}
    </>
  );
}

function questionOf({ kind, outstanding, details }) {
  if (kind === 'refused_entry') return 'entry';
  if (kind === 'late_entry' && details.follows) return 'twice';
  return outstanding > 0 ? 'surplus' : 'shortage';
}

/** What was found, with what each answer does to the books spelled out before it is saved. */
export function ResolutionFields({ discrepancy, resolution, tried }) {
  const { t } = useTranslation();
  const { item, outstanding, compartment, patient } = discrepancy;
  const { form, change, asksLot } = resolution;
  const question = questionOf(discrepancy);
  const [before, after] = [
    compartment.quantity,
    balanceAfter(compartment.quantity, form.adjust ? outstanding : 0),
  ];
  const books = { before: formatQuantity(before, item), after: formatQuantity(after, item) };
  const effect =
    form.adjust && patient && refusedDispense(discrepancy)
      ? t('discrepancies.resolve.onHistory', { patient: patient.name, nurse: discrepancy.raised_by_name })
      : t(before === after ? 'discrepancies.resolve.stays' : 'discrepancies.resolve.moves', books);
  return (
    <Panel>
      <Choices
        label={t(`discrepancies.resolve.${question}.question`)}
        options={[
          { value: true, label: t(`discrepancies.resolve.${question}.adjust`) },
          { value: false, label: t(`discrepancies.resolve.${question}.leave`) },
        ]}
        value={form.adjust}
        onChange={(adjust) => change({ adjust })}
        error={tried && form.adjust === null && t('discrepancies.resolve.chooseOutcome')}
      />
      {form.adjust !== null && (
        <Notice alert tone="action" icon="book">
          {effect}
        </Notice>
      )}
      {asksLot && <LotFields discrepancy={discrepancy} resolution={resolution} tried={tried} />}
    </Panel>
  );
}
