import { useNavigation } from '@react-navigation/native';
import { isAdmin } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useCatalog } from '../../hooks/items';
import { useUser, useWard } from '../../hooks/session';
import { LoneDeletionRequestBanner } from '../admin/PersonParts';
import { Row, RowGroup, Section } from '../common';

/** Leads an admin or pharmacist from the first ward to the first stock, one step at a time. */
export function FirstSteps({ stock = { units: [], compartments: [] } }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'home.firstSteps' });
  const navigation = useNavigation();
  const user = useUser();
  const ward = useWard();
  const catalog = useCatalog().data;
  const [unit] = stock.units;
  const [compartment] = stock.compartments;

  const steps = [
    { name: 'ward', done: ward, to: ['WardForm'] },
    { name: 'unit', done: unit, to: ['UnitForm'] },
    { name: 'item', done: catalog?.length, to: ['ItemForm'] },
    { name: 'compartment', done: compartment, to: ['CompartmentForm', { unitId: unit?.id }] },
    { name: 'stock', done: false, to: ['Restock', { compartmentId: compartment?.id }] },
  ];
  const next = steps.find((step) => !step.done);
  const rowFor = (name, to) => ({
    title: t(`${name}.title`),
    caption: t(`${name}.caption`),
    onPress: to && (() => navigation.navigate(...to)),
  });

  return (
    <>
      {isAdmin(user) && <LoneDeletionRequestBanner />}
      <Section
        title={t('title')}
        note={t('progress', { done: steps.filter((step) => step.done).length, of: steps.length })}
      >
        <RowGroup>
          {steps.map((step, index) => (
            <Row
              key={step.name}
              {...rowFor(step.name, step === next ? step.to : undefined)}
              {...(step.done
                ? { icon: 'checkmark', tone: 'success', caption: t('done') }
                : { letters: String(index + 1), tone: step === next ? 'action' : 'neutral' })}
            />
          ))}
        </RowGroup>
      </Section>
      {ward && (
        <RowGroup>
          <Row icon="cloud-upload" {...rowFor('import', ['Import'])} />
          {isAdmin(user) && <Row icon="person-add" {...rowFor('invite', ['PersonForm'])} />}
        </RowGroup>
      )}
    </>
  );
}
