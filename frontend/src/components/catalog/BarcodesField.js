import { attempt, barcodeKey, formatQuantity, productCode } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Inline, Labelled, RoundButton, Sheet, Stack, Text } from '../common';
import { Scanner } from '../scan/Scanner';
import { PackSizeSheet } from './PackSizeSheet';

/** An item's barcodes, as a list of `{ barcode, pack_size }`. */
export function BarcodesField({ item, value, onChange, error }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'catalog.barcodes' });
  const [typed, setTyped] = useState(null);
  const [problem, setProblem] = useState(null);
  const [sizing, setSizing] = useState(null);

  function type(text) {
    setTyped(text);
    setProblem(null);
  }

  function take(text) {
    const { value: barcode, refusal } = attempt(() => productCode(text));
    if (refusal) return refusal.message;
    type(null);
    setSizing(value.find((known) => barcodeKey(known.barcode) === barcodeKey(barcode)) ?? { barcode });
    return null;
  }

  function keep(packSize) {
    const sized = { ...sizing, pack_size: packSize };
    const isIt = ({ barcode }) => barcode === sizing.barcode;
    onChange(value.some(isIt) ? value.map((link) => (isIt(link) ? sized : link)) : [...value, sized]);
    setSizing(null);
  }

  return (
    <Labelled error={error}>
      <Stack gap="sm">
        {value.map((link) => (
          <Inline key={link.barcode} gap="none">
            <Stack grow gap="none">
              <Text variant="label">{link.barcode}</Text>
              <Text variant="caption">{formatQuantity(link.pack_size, item)}</Text>
            </Stack>
            <RoundButton
              kind="plain"
              icon="create-outline"
              label={t('change', link)}
              onPress={() => setSizing(link)}
            />
            <RoundButton
              kind="plain"
              icon="trash-outline"
              label={t('remove', link)}
              onPress={() => onChange(value.filter((other) => other !== link))}
            />
          </Inline>
        ))}
        {!value.length && <Text variant="caption">{t('none')}</Text>}
        <ActionButton kind="soft" icon="scan" label={t('add')} onPress={() => type('')} />
      </Stack>
      <Sheet
        visible={typed !== null}
        title={t('add')}
        onClose={() => type(null)}
        footer={
          <ActionButton
            grow
            label={t('next')}
            disabled={!typed?.trim()}
            onPress={() => setProblem(take(typed))}
          />
        }
      >
        <Labelled error={problem}>
          <Scanner
            prompt={t('prompt')}
            onScan={take}
            search={{ label: t('type'), icon: 'barcode-outline', value: typed ?? '', onChange: type }}
          />
        </Labelled>
      </Sheet>
      {sizing && (
        <PackSizeSheet
          barcode={sizing.barcode}
          packSize={sizing.pack_size}
          item={item}
          title={t('sizeTitle')}
          confirm={{ label: t('keep') }}
          onConfirm={keep}
          onClose={() => setSizing(null)}
        />
      )}
    </Labelled>
  );
}
