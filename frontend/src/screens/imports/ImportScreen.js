import { IMPORT_KINDS, IMPORT_MEGABYTES } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/common';
import { useImport } from '../../hooks/imports';
import { pickSpreadsheet } from '../../services/pickSpreadsheet';
import { ColumnsStep } from './ColumnsStep';
import { FileStep } from './FileStep';
import { ProgressStep, ResultStep } from './OutcomeSteps';
import { PreviewStep } from './PreviewStep';

function ImportFlow({ kind, onKind }) {
  const { t } = useTranslation();
  const [step, setStep] = useState('file');
  const flow = useImport(kind, { onError: toast.failed });
  const { draft, reading, saving } = flow;

  /** A corrected file keeps the answers that were given about the `earlier` one. */
  async function pickFile(earlier) {
    const file = await pickSpreadsheet().catch(toast.failed);
    if (file?.size > IMPORT_MEGABYTES * 1024 * 1024)
      toast.failed(t('imports.file.tooLarge', { megabytes: IMPORT_MEGABYTES }));
    else if (file) {
      saving.reset();
      reading.mutate({ ...earlier, file }, { onSuccess: () => setStep('columns') });
    }
  }

  if (saving.isPending) return <ProgressStep kind={kind} file={draft.file} {...flow.progress} />;
  if (saving.isSuccess)
    return <ResultStep kind={kind} draft={draft} summary={saving.data.summary} onKind={onKind} />;
  if (step === 'preview')
    return (
      <PreviewStep
        kind={kind}
        flow={flow}
        onPickFile={() => pickFile(draft)}
        onBack={() => setStep('columns')}
      />
    );
  if (step === 'columns')
    return (
      <ColumnsStep kind={kind} flow={flow} onNext={() => setStep('preview')} onBack={() => setStep('file')} />
    );
  return <FileStep kind={kind} busy={reading.isPending} onKind={onKind} onPickFile={pickFile} />;
}

export function ImportScreen({ navigation, route }) {
  const kind = IMPORT_KINDS.find((known) => known === route.params?.kind) ?? IMPORT_KINDS[0];
  return <ImportFlow key={kind} kind={kind} onKind={(chosen) => navigation.setParams({ kind: chosen })} />;
}
