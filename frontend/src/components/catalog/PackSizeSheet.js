import { quantityParts, readQuantity } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Facts, QuantityField } from '../common';

/** Asks how much of `item` the pack with this barcode holds, and gives that to `onConfirm`. */
export function PackSizeSheet({ barcode, item, packSize, confirm, onConfirm, ...sheet }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'catalog.barcodes' });
  const [typed, setTyped] = useState(packSize ? quantityParts(packSize, item).amount : '');
  const [tried, setTried] = useState(false);
  const { value } = readQuantity(typed, item);
  const submit = () => (value ? onConfirm(value) : setTried(true));
  return (
    <ConfirmSheet visible {...sheet} confirm={{ ...confirm, onPress: submit }}>
      <Facts facts={[[t('barcode'), barcode]]} />
      <QuantityField
        item={item}
        label={t('packSize')}
        caption={t('packSizeCaption', { units: quantityParts(2, item).unit })}
        value={typed}
        onChange={setTyped}
        onSubmit={submit}
        showErrors={tried}
      />
    </ConfirmSheet>
  );
}
