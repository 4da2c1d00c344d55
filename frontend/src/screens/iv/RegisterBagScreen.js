import { ingredientsOf, isAdditive, recipeOf } from '@twinlatch/rules';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NeedsConnection, NotLoaded, Screen } from '../../components/common';
import { chosenEntry, copiedEntry } from '../../components/iv/ingredientDraft';
import { useBagTimes } from '../../components/iv/useBagTimes';
import { usePatientChoice } from '../../components/patients/PatientPicker';
import { Chooser } from '../../components/scan/Chooser';
import { useStockChoice } from '../../components/stock/StockPicker';
import { useBag } from '../../hooks/bags';
import { useOnline } from '../../hooks/connection';
import { useWard } from '../../hooks/session';
import { RecipeStep } from './RecipeStep';

const STEPS = { patient: 1, base: 2, additive: 3, recipe: 3 };

const holdsBase = ({ item }) => item.kind === 'iv_base';
const holdsAdditive = ({ item }) => isAdditive(item);
const additivesFirst = (a, b) => (b.item.kind === 'iv_additive') - (a.item.kind === 'iv_additive');

function NewBag({ patientId, copied }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'iv.register' });
  const ward = useWard();
  const online = useOnline();
  const patients = usePatientChoice();
  const times = useBagTimes(copied);
  const [chosen, setChosen] = useState(null);
  // The base comes first.
  const [entries, setEntries] = useState(copied ? ingredientsOf(recipeOf(copied)).map(copiedEntry) : []);
  const [picking, setPicking] = useState(null);
  const [justAdded, setJustAdded] = useState(false);

  const patient = patients.rows?.find(({ id }) => id === (chosen?.id ?? patientId)) ?? chosen;
  const step = picking ?? (!patient ? 'patient' : (!entries.length && 'base') || 'recipe');
  const stock = useStockChoice({ only: step === 'base' ? holdsBase : holdsAdditive });
  const rows = useMemo(() => stock.rows && [...stock.rows].sort(additivesFirst), [stock.rows]);
  const frame = {
    title: t(`${step}.title`),
    subtitle: t('subtitle', { about: patient && step !== 'recipe' ? patient.name : ward.name }),
    progress: { step: STEPS[step], of: STEPS.recipe },
  };

  if (step === 'recipe')
    return (
      <RecipeStep
        {...frame}
        patient={patient}
        entries={entries}
        setEntries={setEntries}
        times={times}
        justAdded={justAdded}
        onPick={setPicking}
      />
    );

  function choose(choice) {
    setPicking(null);
    setJustAdded(step === 'additive');
    if (step === 'patient') setChosen(choice);
    else if (step === 'base') setEntries([chosenEntry(choice), ...entries.slice(1)]);
    else setEntries([...entries, chosenEntry(choice)]);
  }
  const stepBack = () => (picking ? setPicking(null) : setChosen(null));
  const choices =
    step === 'patient'
      ? patients
      : {
          ...stock,
          rows,
          empty: { ...stock.empty, title: t(`${step}.emptyTitle`), message: t(`${step}.emptyMessage`) },
        };
  return (
    <Screen {...frame} scroll={false} onStepBack={picking || chosen ? stepBack : undefined}>
      {online ? <Chooser {...choices} onChoose={choose} /> : <NeedsConnection what={t('what')} />}
    </Screen>
  );
}

/** Patient, base, then additives and times on one form. `copyOf` starts from another bag's recipe. */
export function RegisterBagScreen({ route }) {
  const { t } = useTranslation();
  const { patientId, copyOf } = route.params ?? {};
  const query = useBag(copyOf);
  if (!copyOf || query.data)
    return <NewBag patientId={patientId ?? query.data?.patient_id} copied={query.data} />;
  return (
    <Screen title={t('iv.register.recipe.title')}>
      <NotLoaded query={query} />
    </Screen>
  );
}
