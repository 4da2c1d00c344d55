import { useTranslation } from 'react-i18next';
import { useArchivedUnits, useSaveUnit } from '../../hooks/storage';
import { ActionButton, Row, RowGroup, Section, toast } from '../common';

const useWords = () => useTranslation(undefined, { keyPrefix: 'storage' }).t;

function ArchivedUnit({ unit: { id, name, type } }) {
  const t = useWords();
  const saving = useSaveUnit(id);
  const restore = () =>
    saving.mutateAsync({ archived: false }).then(() => toast.done(t('restored', { name })), toast.failed);
  const button = (
    <ActionButton
      kind="plain"
      label={t('restore')}
      spoken={t('restoreUnit', { name })}
      busy={saving.isPending}
      onPress={restore}
    />
  );
  return <Row icon="archive" tone="neutral" title={name} caption={t(`types.${type}`)} trailing={button} />;
}

export function ArchivedUnits() {
  const t = useWords();
  const units = useArchivedUnits().data ?? [];
  if (!units.length) return null;
  return (
    <Section title={t('archivedUnits')}>
      <RowGroup>
        {units.map((unit) => (
          <ArchivedUnit key={unit.id} unit={unit} />
        ))}
      </RowGroup>
    </Section>
  );
}
