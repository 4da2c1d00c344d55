import { useTranslation } from 'react-i18next';
import { RowGroup } from './Panel';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { Waiting } from './States';
import { useExport } from './useExport';

const WAYS = {
  pdf: { icon: 'document-text', format: 'pdf' },
  csv: { icon: 'grid', format: 'csv' },
  print: { icon: 'print', format: 'pdf', print: true },
};

/** Offers the file at `path` as a PDF, as CSV and on paper. `captions` says what each of the three is for. */
export function ExportSheet({ path, params, captions, children, ...sheet }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'common.export' });
  const file = useExport();
  const send = ({ format, print }) =>
    file.mutate({ path, params: { ...params, format }, print }, { onSuccess: sheet.onClose });
  return (
    <Sheet {...sheet}>
      {children}
      {file.isPending ? (
        <Waiting compact label={t('making')} />
      ) : (
        <RowGroup>
          {Object.entries(WAYS).map(([name, way]) => (
            <Row
              key={name}
              icon={way.icon}
              title={t(name)}
              caption={captions[name]}
              onPress={() => send(way)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
