import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ConfirmSheet, toast } from '../common';

/** Asks, and then has the mutation `saving` archive its record. */
export function ArchiveButton({ name, label, message, saving, onArchived }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'storage.archive' });
  const [asking, setAsking] = useState(false);

  async function archive() {
    try {
      await saving.mutateAsync({ archived: true });
      toast.done(t('done', { name }));
      onArchived();
    } catch (error) {
      toast.failed(error);
    }
    setAsking(false);
  }

  return (
    <>
      <ActionButton kind="plain" icon="archive-outline" label={label} onPress={() => setAsking(true)} />
      <ConfirmSheet
        visible={asking}
        title={t('question', { name })}
        message={message}
        confirm={{ label: t('confirm'), busy: saving.isPending, onPress: archive }}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
