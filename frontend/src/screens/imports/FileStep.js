import { IMPORT_KINDS, IMPORT_MEGABYTES, IMPORT_ROWS } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  Choices,
  Labelled,
  Message,
  NeedsConnection,
  Notice,
  Panel,
  Row,
  RowGroup,
  Rule,
  Screen,
  Text,
  useExport,
} from '../../components/common';
import { useImportTitle } from '../../components/imports/useImportTitle';
import { useOnline } from '../../hooks/connection';
import { useWard } from '../../hooks/session';

const ICONS = { items: 'library', stock: 'file-tray-stacked', patients: 'bed' };

export function FileStep({ kind, busy, onKind, onPickFile }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'imports' });
  const template = useExport();
  const online = useOnline();
  const lacksWard = !useWard() && kind !== 'items';
  return (
    <Screen
      title={t('title')}
      subtitle={useImportTitle(kind)}
      progress={{ step: 1, of: 3 }}
      footer={
        <ActionButton
          grow
          icon="document-attach"
          label={t('file.choose')}
          busy={busy}
          disabled={lacksWard || !online}
          onPress={onPickFile}
        />
      }
    >
      <NeedsConnection what={t('what')}>
        <Choices
          unlabelled
          label={t('file.kind')}
          options={IMPORT_KINDS.map((value) => ({ value, label: t(`${value}.title`) }))}
          value={kind}
          onChange={onKind}
        />
        {lacksWard && <Notice tone="warning">{t('file.needsWard')}</Notice>}
        <Panel>
          <Message
            compact
            icon={ICONS[kind]}
            tone="action"
            title={t(`${kind}.heading`)}
            message={t(`${kind}.about`)}
          />
          <Rule />
          {['needs', 'mayHave'].map((part) => (
            <Labelled key={part} label={t(`file.${part}`)}>
              <Text tone="muted">{t(`${kind}.${part}`)}</Text>
            </Labelled>
          ))}
        </Panel>
        <RowGroup>
          <Row
            icon="download"
            title={t('file.template')}
            caption={t('file.templateCaption')}
            onPress={() => template.mutate({ path: `/imports/${kind}/template` })}
          />
        </RowGroup>
        <Notice>{t('file.limits', { megabytes: IMPORT_MEGABYTES, rows: IMPORT_ROWS })}</Notice>
      </NeedsConnection>
    </Screen>
  );
}
