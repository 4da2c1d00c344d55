import { formatAccounted, formatQuantity, measureOf } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { CheckRow, DoseField, Facts, Labelled, Notice, Panel, QuantityField, ReasonField } from '../common';

export function UnusedFields({ form, account, showErrors }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'unused' });
  const { item, type, typed, change, after } = form;
  const formatAmount = (amount) => formatAccounted(amount, item);
  const amount = {
    label: t(`amount.${type}`),
    value: typed.amount,
    onChange: (text) => change({ amount: text, notGiven: false }),
    error: form.errors.dose ?? form.errors.quantity,
    showErrors,
  };
  const caption =
    account.spare === '0'
      ? t('out', {
          amount: form.takesDose ? formatAmount(account.out) : formatQuantity(account.returnable, item),
        })
      : t('open', { amount: formatAmount(account.spare) });
  return (
    <Panel>
      {type === 'return' && measureOf(item).poured && <Notice tone="warning">{t('poured')}</Notice>}
      {form.takesDose ? (
        <DoseField {...amount} caption={caption} unit={item.dose_unit} />
      ) : (
        <QuantityField {...amount} caption={caption} item={item} />
      )}
      {form.mustConfirm && (
        <Labelled error={showErrors && !typed.notGiven && t('confirmNotGiven')}>
          <CheckRow
            label={
              after.given === '0' ? t('noneGiven') : t('onlyGiven', { amount: formatAmount(after.given) })
            }
            hint={t('recordedGiven', { amount: formatAmount(account.given) })}
            value={typed.notGiven}
            onChange={(notGiven) => change({ notGiven })}
          />
        </Labelled>
      )}
      <ReasonField
        reasons={form.reasons}
        value={typed.reason}
        onChange={(reason) => change({ reason })}
        error={showErrors && !form.body.reason && t('common.reason.empty', { keyPrefix: '' })}
      />
    </Panel>
  );
}

/** taken out = given + wasted + returned + open, as it will stand. */
export function AccountAfter({ form: { after, item } }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'unused.account' });
  const fact = (part, tone) => [t(part), formatAccounted(after[part], item), tone];
  return (
    <Panel gap="sm" title={t('title')}>
      <Facts
        bare
        facts={[
          fact('removed'),
          fact('given'),
          after.wasted !== '0' && fact('wasted'),
          after.returned !== '0' && fact('returned'),
          after.spare === '0' ? [t('spare'), t('nothing'), 'success'] : fact('spare', 'restricted'),
        ]}
      />
    </Panel>
  );
}
