import { formatDose, formatQuantity, measureOf, quantityParts, unitsForDose } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { capitalised } from '../../utils/wording';
import { CheckRow, DoseField, Notice, QuantityField, ReasonField } from '../common';

export function DoseFields({ form, item, showErrors }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'dispense' });
  const { typed, change, body, content, rest } = form;
  const errors = form.refusal?.fields ?? {};
  const asDose = (amount) => formatDose(amount, item.dose_unit);
  const enough = rest && unitsForDose(body.dose, item);
  const caption = content
    ? t('holds', { quantity: formatQuantity(body.quantity, item), dose: asDose(content) })
    : !measureOf(item).poured && capitalised(quantityParts(2, item).unit);

  return (
    <>
      <QuantityField
        label={t('quantity')}
        caption={caption}
        item={item}
        value={typed.quantity}
        onChange={(quantity) => change({ quantity, wasteRest: false })}
        error={errors.quantity}
        showErrors={showErrors}
      />
      {form.takesDose && (
        <DoseField
          label={t('dose')}
          unit={item.dose_unit}
          value={form.doseText}
          onChange={(dose) => change({ dose, wasteRest: false })}
          error={errors.dose}
          showErrors={showErrors}
        />
      )}
      {rest && enough < body.quantity && (
        <Notice tone="warning">{t('fewerWillDo', { quantity: formatQuantity(enough, item) })}</Notice>
      )}
      {rest && (
        <CheckRow
          label={t('wasteRest', { rest: asDose(rest) })}
          hint={!typed.wasteRest && t('staysOpen')}
          value={typed.wasteRest}
          onChange={(wasteRest) => change({ wasteRest })}
        />
      )}
      <ReasonField
        unlabelled
        reasons={[t('reasons.scheduled'), t('reasons.asNeeded')]}
        value={typed.reason}
        onChange={(reason) => change({ reason })}
        error={showErrors && !body.reason && t('common.reason.empty', { keyPrefix: '' })}
      />
    </>
  );
}
