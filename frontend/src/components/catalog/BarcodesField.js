import { attempt, barcodeKey, formatQuantity, productCode } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Inline, Labelled, RoundButton, Stack, Text } from '../common';
import { Scanner } from '../scan/Scanner';
import { PackSizeSheet } from './PackSizeSheet';

const useWords = () => useTranslation(undefined, { keyPrefix: 'catalog.barcodes' }).t;

function BarcodeReader({ onRead, onCancel }) {
  const t = useWords();
  const [typed, setTyped] = useState('');
  const codeIn = (text) => attempt(() => productCode(text));
  const entered = codeIn(typed).value;

  function onScan(text) {
    const { value, refusal } = codeIn(text);
    return refusal ? refusal.message : onRead(value);
  }

  return (
    <>
      <Scanner
        prompt={t('prompt')}
        onScan={onScan}
        search={{ label: t('type'), icon: 'barcode-outline', value: typed, onChange: setTyped }}
      />
      <Inline>
        <ActionButton grow kind="plain" label={t('cancel')} onPress={onCancel} />
        <ActionButton
          grow
          kind="soft"
          label={t('next')}
          disabled={!entered}
          onPress={() => onRead(entered)}
        />
      </Inline>
    </>
  );
}

/** An item's barcodes, as a list of `{ barcode, pack_size }`. */
export function BarcodesField({ item, value, onChange, error }) {
  const t = useWords();
  const [adding, setAdding] = useState(false);
  const [sizing, setSizing] = useState(null);

  function take(barcode) {
    setAdding(false);
    setSizing(value.find((known) => barcodeKey(known.barcode) === barcodeKey(barcode)) ?? { barcode });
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
        {adding ? (
          <BarcodeReader onRead={take} onCancel={() => setAdding(false)} />
        ) : (
          <ActionButton kind="soft" icon="scan" label={t('add')} onPress={() => setAdding(true)} />
        )}
      </Stack>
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
