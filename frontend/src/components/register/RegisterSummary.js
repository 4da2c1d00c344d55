import { quantityParts } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWholeCheck } from '../../hooks/registers';
import { useTimeText } from '../../hooks/timeText';
import { ActionButton, Facts, Inline, Notice, Panel, Pill, Sheet, Stack, Text, toast } from '../common';

const BADGES = {
  intact: { tone: 'success', icon: 'shield-checkmark' },
  partly_checked: { tone: 'neutral', icon: 'shield-half' },
  damaged: { tone: 'danger', icon: 'alert-circle' },
};

const useWords = () => useTranslation(undefined, { keyPrefix: 'register.integrity' }).t;

export function LastCounted({ register: { last_counted_at: at } }) {
  const { t } = useTranslation();
  const { ago } = useTimeText();
  return (
    <Text variant="caption">{at ? t('register.counted', { ago: ago(at) }) : t('register.neverCounted')}</Text>
  );
}

function Damage({ problem }) {
  const t = useWords();
  return (
    <Notice alert tone="danger" title={t(`problems.${problem.kind}`, problem)}>
      {t('advice')}
    </Notice>
  );
}

function IntegritySheet({ book, integrity, onClose }) {
  const t = useWords();
  const { when } = useTimeText();
  const check = useWholeCheck(book, { onError: toast.failed });
  const {
    problem,
    entries,
    checked_from: from,
    verified_at: verifiedAt,
    last_hash: hash,
  } = check.data ?? integrity;
  const footer = (
    <ActionButton grow kind="soft" label={t('checkAll')} busy={check.isPending} onPress={check.mutate} />
  );
  return (
    <Sheet visible title={t('title')} onClose={onClose} footer={footer}>
      {problem && <Damage problem={problem} />}
      {check.data && !problem && (
        <Notice alert tone="success">
          {t('allSound', { count: entries })}
        </Notice>
      )}
      <Text>{t('how')}</Text>
      <Facts
        facts={[
          [t('justNow'), t('range', { from, to: entries })],
          [t('whole'), verifiedAt ? when(verifiedAt) : t('never')],
          [t('lastHash'), hash.replace(/.{8}(?=.)/g, '$& ')],
        ]}
      />
    </Sheet>
  );
}

/** Shows the balance and the verification state, including any problem found in `lines`. */
export function RegisterSummary({ book, register, lines }) {
  const t = useWords();
  const [explaining, setExplaining] = useState(false);
  const problem = register.integrity.problem ?? lines?.find((line) => line.problem)?.problem;
  const integrity = problem ? { ...register.integrity, state: 'damaged', problem } : register.integrity;
  const { amount, unit } = quantityParts(register.balance, register.item);
  const checked = integrity.entries - integrity.checked_from + 1;
  const hasVerdict = checked > 0 || Boolean(problem);
  return (
    <>
      <Panel onPress={hasVerdict ? () => setExplaining(true) : undefined}>
        <Inline wrap spread gap="sm">
          <Stack gap="none">
            <Inline gap="xs" align="baseline">
              <Text variant="display">{amount}</Text>
              <Text variant="heading">{unit}</Text>
            </Inline>
            <LastCounted register={register} />
          </Stack>
          {hasVerdict && (
            <Stack>
              <Pill {...BADGES[integrity.state]} label={t(`states.${integrity.state}`, { checked })} />
            </Stack>
          )}
        </Inline>
      </Panel>
      {problem && <Damage problem={problem} />}
      {explaining && (
        <IntegritySheet book={book} integrity={integrity} onClose={() => setExplaining(false)} />
      )}
    </>
  );
}
