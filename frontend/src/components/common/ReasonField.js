import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Choices } from './Choices';
import { Stack } from './Layout';
import { TextField } from './TextField';

const OTHER = Symbol('other');

/** One-tap `reasons`, or Other and a few words. `value` is the reason's text. */
export function ReasonField({ label, unlabelled, optional, reasons, value, onChange, error }) {
  const { t } = useTranslation();
  const [typing, setTyping] = useState(Boolean(value) && !reasons.includes(value));
  const options = [
    ...reasons.map((reason) => ({ value: reason, label: reason })),
    { value: OTHER, label: t('common.reason.other') },
  ];
  function choose(choice) {
    if (choice === OTHER && typing) return;
    setTyping(choice === OTHER);
    onChange(choice === OTHER ? '' : choice);
  }
  return (
    <Stack gap="sm">
      <Choices
        label={label ?? t('common.reason.label')}
        unlabelled={unlabelled}
        optional={optional}
        options={options}
        value={typing ? OTHER : value}
        onChange={choose}
        error={!typing && error}
      />
      {typing && (
        <TextField
          autoFocus
          label={t('common.reason.describe')}
          maxLength={300}
          value={value}
          onChange={onChange}
          error={error}
        />
      )}
    </Stack>
  );
}
