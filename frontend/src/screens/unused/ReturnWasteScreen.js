import { isLot, itemSearchText, patientSearchText } from '@twinlatch/rules';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Choices, QueryList, Screen, SearchField, Stack } from '../../components/common';
import { PatientPanel } from '../../components/patients/PatientIdentity';
import { PatientPicker } from '../../components/patients/PatientPicker';
import { StockPicker } from '../../components/stock/StockPicker';
import { DispenseRow } from '../../components/unused/DispenseRow';
import { useNow } from '../../hooks/clock';
import { eachOnce, useOpenDoses, usePatientDispenses, useRecentDispenses } from '../../hooks/dispenses';
import { usePatients } from '../../hooks/patients';
import { useMatches } from '../../hooks/search';
import { useWard } from '../../hooks/session';

const SOURCES = ['recent', 'patient', 'shelf'];

const useWords = () => useTranslation(undefined, { keyPrefix: 'unused.choose' }).t;
const isOpen = (dispense) => dispense.open_dose !== '0';
const hasStock = (compartment) => compartment.quantity > 0;
const textOf = ({ item, patient }) => `${itemSearchText(item)} ${patientSearchText(patient ?? {})}`;

/** Those with something still out, open doses first. What is in a bag is wasted by discarding the bag. */
function stillOut(dispenses) {
  const settled = dispenses.filter((dispense) => !isOpen(dispense) && !dispense.iv_id);
  return [
    ...dispenses.filter(isOpen),
    ...settled.filter(({ account, waiting }) => account.out !== '0' || waiting),
  ];
}

function Dispenses({ withPatient, ...list }) {
  const t = useWords();
  const now = useNow();
  return (
    <QueryList
      {...list}
      keyOf={(dispense) => dispense.dispense_id}
      headingOf={(dispense) => t(isOpen(dispense) ? 'open' : 'dispensed')}
      renderRow={(dispense) => <DispenseRow dispense={dispense} now={now} withPatient={withPatient} />}
    />
  );
}

function WardDispenses({ header, onByPatient }) {
  const t = useWords();
  const [typed, setTyped] = useState('');
  const recent = useRecentDispenses();
  const open = useOpenDoses().data;
  const rows = useMemo(() => recent.data && eachOnce([...recent.data, ...(open ?? [])]), [recent.data, open]);
  const matches = useMatches(rows, textOf, typed);
  const action = { kind: 'soft', label: t('choosePatient'), onPress: onByPatient };
  return (
    <Dispenses
      query={recent}
      rows={matches && stillOut(matches)}
      header={
        <Stack gap="sm">
          {header}
          <SearchField label={t('search')} value={typed} onChange={setTyped} />
        </Stack>
      }
      empty={
        typed
          ? { compact: true, icon: 'search', title: t('noMatchTitle'), message: t('noMatchMessage'), action }
          : { icon: 'arrow-undo', title: t('emptyTitle'), message: t('emptyMessage') }
      }
    />
  );
}

function PatientDispenses({ patientId }) {
  const t = useWords();
  const query = usePatientDispenses(patientId);
  const patient = usePatients().data?.find(({ id }) => id === patientId) ?? query.data?.[0]?.patient;
  return (
    <Dispenses
      withPatient={false}
      query={query}
      rows={query.data && stillOut(query.data)}
      header={patient && <PatientPanel patient={patient} />}
      empty={{ icon: 'arrow-undo', title: t('emptyTitle'), message: t('emptyForPatient') }}
    />
  );
}

/** Finds what is to be returned or wasted: among dispenses, or on the shelf. */
export function ReturnWasteScreen({ route, navigation }) {
  const t = useWords();
  const { patientId } = route.params ?? {};
  const [source, setSource] = useState(patientId ? null : SOURCES[0]);
  const header = (
    <Choices
      unlabelled
      label={t('from')}
      options={SOURCES.map((value) => ({ value, label: t(`sources.${value}`) }))}
      value={source}
      onChange={setSource}
    />
  );
  return (
    <Screen scroll={false} title={t('title')} subtitle={useWard().name}>
      {patientId && <PatientDispenses patientId={patientId} />}
      {source === 'recent' && <WardDispenses header={header} onByPatient={() => setSource('patient')} />}
      {source === 'patient' && (
        <PatientPicker
          header={header}
          onChoose={({ id }) => navigation.push('ReturnWaste', { patientId: id })}
        />
      )}
      {source === 'shelf' && (
        <StockPicker
          expiredIsFine
          only={hasStock}
          header={header}
          onChoose={({ compartment, lot }) => {
            const scanned = lot ? compartment.lots.find((candidate) => isLot(candidate, lot)) : undefined;
            navigation.navigate('WasteStock', {
              compartmentId: compartment.id,
              ...(scanned && { stockLotId: scanned.id }),
            });
          }}
        />
      )}
    </Screen>
  );
}
