import { codeKind, readScan } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Choices, QueryList, Screen, useExport } from '../../components/common';
import { HoldSheet } from '../../components/iv/HoldSheet';
import { TracedLot } from '../../components/iv/TracedLot';
import { HoldRow } from '../../components/iv/TraceRows';
import { Scanner } from '../../components/scan/Scanner';
import { useWrongCode } from '../../hooks/scanning';
import { useSettledText } from '../../hooks/search';
import { useHolds, useTrace } from '../../hooks/trace';

/** Where a lot went. Until one is given, it lists the lots that are on hold. */
export function TraceScreen({ route }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'iv.trace' });
  const wrongCode = useWrongCode();
  const exporting = useExport();
  const [typed, setTyped] = useState(route.params?.lot ?? '');
  const [holdStatus, setHoldStatus] = useState('active');
  const [changing, setChanging] = useState(null);
  const settled = useSettledText(typed).trim();
  const lot = typed.trim() && settled;
  const trace = useTrace(lot);
  const holds = useHolds(holdStatus);

  function onScan(text, how) {
    const read = readScan(text);
    if (read.lot) return setTyped(read.lot);
    if (how.typed) return null;
    if (codeKind(text) === 'other') return setTyped(read.text);
    return codeKind(text) === 'pack' ? t('noLotInCode') : wrongCode(text, 'pack');
  }

  const header = (
    <>
      <Scanner
        prompt={t('prompt')}
        onScan={onScan}
        search={{ label: t('search'), value: typed, onChange: setTyped, autoCapitalize: 'characters' }}
      />
      {!lot && (
        <Choices
          unlabelled
          label={t('holds')}
          options={['active', 'lifted'].map((value) => ({ value, label: t(`${value}Holds.label`) }))}
          value={holdStatus}
          onChange={setHoldStatus}
        />
      )}
    </>
  );
  const found = {
    apart: true,
    query: trace,
    headingOf:
      trace.data?.length > 1
        ? (row) => t('product', { n: trace.data.indexOf(row) + 1, of: trace.data.length })
        : undefined,
    renderRow: (row) => <TracedLot lot={row} onHold={() => setChanging(row)} />,
    empty: { icon: 'search', title: t('noMatchTitle', { lot }), message: t('noMatchMessage') },
  };
  const held = {
    query: holds,
    renderRow: (hold) => <HoldRow hold={hold} onPress={() => setTyped(hold.lot)} />,
    empty: { compact: true, icon: 'git-network', title: t(`${holdStatus}Holds.empty`), message: t('advice') },
  };
  const share = {
    icon: 'share-outline',
    label: t('export'),
    disabled: exporting.isPending,
    onPress: () => exporting.mutate({ path: '/trace.csv', params: { lot } }),
  };
  return (
    <Screen
      scroll={false}
      title={t('title')}
      subtitle={t('subtitle')}
      actions={[trace.data?.length && share]}
    >
      <QueryList header={header} {...(lot ? found : held)} />
      {changing && <HoldSheet lot={changing} onClose={() => setChanging(null)} />}
    </Screen>
  );
}
