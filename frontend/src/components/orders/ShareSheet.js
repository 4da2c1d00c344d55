import { useTranslation } from 'react-i18next';
import { Notice, Row, RowGroup, Sheet, useExport, Waiting } from '../common';

const WAYS = {
  pdf: { icon: 'document-text', format: 'pdf' },
  csv: { icon: 'grid', format: 'csv' },
  print: { icon: 'print', format: 'pdf', print: true },
};

export function ShareSheet({ order, visible, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'orders.share' });
  const file = useExport();
  const send = ({ format, print }) =>
    file.mutate({ path: `/orders/${order.id}/export`, params: { format }, print }, { onSuccess: onClose });
  return (
    <Sheet visible={visible} title={t('title')} onClose={onClose}>
      {!order.approved_by && <Notice tone="warning">{t('unapproved')}</Notice>}
      {file.isPending ? (
        <Waiting compact label={t('making')} />
      ) : (
        <RowGroup>
          {Object.entries(WAYS).map(([name, way]) => (
            <Row
              key={name}
              icon={way.icon}
              title={t(`${name}.title`)}
              caption={t(`${name}.caption`)}
              onPress={() => send(way)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
