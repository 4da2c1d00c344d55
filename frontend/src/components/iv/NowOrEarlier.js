import { useTranslation } from 'react-i18next';
import { Choices, MomentField } from '../common';

/** When something was done. `value` is undefined for just now, and otherwise a MomentField's. */
export function NowOrEarlier({ label, value, onChange, ...field }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'iv.when' });
  return (
    <>
      <Choices
        label={label}
        options={['now', 'earlier'].map((option) => ({ value: option, label: t(option) }))}
        value={value ? 'earlier' : 'now'}
        onChange={(option) => onChange(option === 'now' ? undefined : (value ?? { time: '' }))}
      />
      {value && <MomentField {...field} label={t('day')} value={value} onChange={onChange} />}
    </>
  );
}
