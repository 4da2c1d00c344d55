import { useTranslation } from 'react-i18next';
import { useWard } from '../../hooks/session';
import { dotted } from '../../utils/wording';

/** What is imported, and where it goes: "Opening stock · Ward 4". */
export function useImportTitle(kind) {
  const { t } = useTranslation();
  const ward = useWard();
  return dotted(t(`imports.${kind}.title`), kind === 'items' ? t('imports.wholeHospital') : ward?.name);
}
