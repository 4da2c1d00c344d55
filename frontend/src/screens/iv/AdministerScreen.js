import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  NeedsConnection,
  Row,
  RowGroup,
  Screen,
  Text,
  toast,
  Waiting,
} from '../../components/common';
import { BagContents } from '../../components/iv/BagIdentity';
import { useBedsideCheck } from '../../components/iv/useBedsideCheck';
import { Scanner } from '../../components/scan/Scanner';
import { useWard } from '../../hooks/session';
import { BlockedStep } from './BlockedStep';
import { MatchStep } from './MatchStep';

const STEPS = 3;

/** Label, wristband, and then either what is about to be hung or a stop. */
export function AdministerScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'iv.start' });
  const ward = useWard();
  const { checked, busy, onScan, block, restart } = useBedsideCheck();
  const [typed, setTyped] = useState('');
  const frame = (step) => ({
    subtitle: t('subtitle', { ward: ward.name }),
    progress: { step, of: STEPS },
    onStepBack: checked ? restart : undefined,
  });

  if (checked?.blocks.length) return <BlockedStep {...checked} onScanAgain={restart} />;
  if (checked?.codes.wristband_code)
    return <MatchStep {...frame(3)} bag={checked.bag} codes={checked.codes} onBlocked={block} />;

  async function read(text, how) {
    const problem = await onScan(text, how);
    if (!problem) setTyped('');
    return problem;
  }

  const enter = () => read(typed, { typed: true }).then((problem) => problem && toast.failed(problem));

  const wanted = checked ? 'wristband' : 'label';
  const field = {
    label: t(`${wanted}.field`),
    value: typed,
    onChange: setTyped,
    icon: 'keypad-outline',
    autoCapitalize: 'characters',
    enterKeyHint: 'go',
  };
  return (
    <Screen
      {...frame(checked ? 2 : 1)}
      title={t(`${wanted}.title`)}
      footer={typed.trim() ? <ActionButton grow label={t('check')} busy={busy} onPress={enter} /> : null}
    >
      <NeedsConnection what={t('what')}>
        <Scanner prompt={t(`${wanted}.prompt`)} onScan={read} search={field} />
        <Text variant="caption">{t(`${wanted}.hint`)}</Text>
        {/* The MRN is left out here, so that it can only be typed from the wristband. */}
        {checked && (
          <RowGroup>
            <Row icon="water" title={t('labelRead', { name: checked.bag.patient.name })}>
              <BagContents bag={checked.bag} variant="note" />
            </Row>
          </RowGroup>
        )}
        {busy && !typed && <Waiting compact label={t('checking')} />}
      </NeedsConnection>
    </Screen>
  );
}
