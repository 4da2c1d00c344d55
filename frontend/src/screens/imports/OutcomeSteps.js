import { useNavigation } from '@react-navigation/native';
import { IMPORT_KINDS } from '@twinlatch/rules';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  Inline,
  LevelBar,
  Message,
  Notice,
  Panel,
  Screen,
  Stack,
  Text,
  toast,
  Waiting,
} from '../../components/common';
import { Totals } from '../../components/imports/Totals';
import { useImportTitle } from '../../components/imports/useImportTitle';
import { useWard } from '../../hooks/session';
import { buzzSaved } from '../../services/haptics';

const SHARE_FOR_SENDING = 0.15;

export function ProgressStep({ kind, file, sent, written }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'imports.progress' });
  const share = written
    ? SHARE_FOR_SENDING + ((1 - SHARE_FOR_SENDING) * written.done) / written.total
    : SHARE_FOR_SENDING * sent;
  const percent = Math.floor(100 * share);
  const phase = t(written ? 'saving' : sent < 1 ? 'sending' : 'checking');
  return (
    <Screen title={t('title')} subtitle={useImportTitle(kind)} onStepBack={() => toast.note(t('wait'))}>
      <Panel>
        <Waiting label={file.name} />
        <Inline
          spread
          accessible
          role="progressbar"
          aria-label={phase}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
        >
          <Text variant="heading">{phase}</Text>
          <Text variant="heading" tone="action">
            {t('percent', { percent })}
          </Text>
        </Inline>
        <LevelBar value={percent} max={100} />
      </Panel>
      <Notice>{t('allOrNothing')}</Notice>
    </Screen>
  );
}

export function ResultStep({ kind, draft, summary, onKind }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const next = useWard() && IMPORT_KINDS[IMPORT_KINDS.indexOf(kind) + 1];
  useEffect(() => void buzzSaved(), []);
  const footer = (
    <>
      {next && (
        <ActionButton grow kind="soft" label={t(`imports.${next}.next`)} onPress={() => onKind(next)} />
      )}
      <ActionButton grow label={t('common.done')} onPress={navigation.goBack} />
    </>
  );
  return (
    <Screen title={t('imports.title')} subtitle={useImportTitle(kind)} footer={footer}>
      <Stack>
        <Message
          icon="checkmark"
          tone="success"
          title={t(`imports.${kind}.done`)}
          message={draft.file.name}
        />
      </Stack>
      <Totals kind={kind} summary={summary} declined={draft.declined.length} />
      {kind === 'stock' && summary.restricted > 0 && (
        <Notice tone="restricted">{t('imports.stock.countersign')}</Notice>
      )}
      {summary.expired > 0 && <Notice tone="danger">{t('imports.stock.expired')}</Notice>}
    </Screen>
  );
}
