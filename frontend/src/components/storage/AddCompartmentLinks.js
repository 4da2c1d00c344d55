import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup, Section } from '../common';

/** A row for each of `units` that opens the form for a new compartment of `itemId`. `onLeave` is called first. */
export function AddCompartmentLinks({ units, itemId, onLeave }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openForm(unit) {
    onLeave?.();
    navigation.navigate('CompartmentForm', { unitId: unit.id, itemId });
  }
  return (
    <Section title={t('transfers.nowhere.addTo')}>
      <RowGroup>
        {units.map((unit) => (
          <Row key={unit.id} icon="add" title={unit.name} onPress={() => openForm(unit)} />
        ))}
      </RowGroup>
    </Section>
  );
}
