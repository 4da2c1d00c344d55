import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCountDraft } from '../../hooks/counts';
import { dotted } from '../../utils/wording';
import { ActionButton, Notice, Screen, toast } from '../common';
import { CountNotices } from './CountNotices';
import { CountPad } from './CountPad';
import { CountReview } from './CountReview';
import { JumpSheet } from './JumpSheet';
import { SubmitCount } from './SubmitCount';
import { useJump } from './useJump';

/** Counts a unit a compartment at a time, and then reviews it. It opens at the first that has no figure. */
export function BlindCount({ unit, handover, title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useCountDraft(unit, handover);
  const { lines, counted } = draft;
  const [openId, setOpenId] = useState(lines.find((line) => line.problem)?.compartment.id);
  const [scanning, setScanning] = useState(false);

  /** With no line, opens the review. */
  function open(line) {
    setOpenId(line?.compartment.id);
    setScanning(false);
  }
  const jump = useJump(lines, open);
  const index = lines.findIndex((line) => line.compartment.id === openId);
  const progress = t('counts.progress', { done: counted.length, of: lines.length });
  const frame = {
    title,
    subtitle: dotted(unit.name, progress),
    progress: { step: counted.length, of: lines.length },
  };

  if (index < 0) {
    const left = lines.length - counted.length;
    const mustCount = lines.find((line) => line.problem && (line.text || handover || !counted.length));
    const showResult = (count) => {
      navigation.replace('CountResult', { id: count.id });
      draft.discard();
    };
    const startAgain = () => {
      draft.discard();
      open(lines[0]);
    };
    const footer = mustCount ? (
      <ActionButton
        grow
        label={t('counts.review.countNext', { label: mustCount.compartment.label })}
        onPress={() => open(mustCount)}
      />
    ) : (
      <SubmitCount unit={unit} handover={handover} lines={counted} onSaved={showResult} />
    );
    const notices = (
      <>
        <CountNotices draft={draft} />
        {left > 0 && (
          <Notice tone="warning">
            {t(handover ? 'counts.review.handoverLeft' : 'counts.review.left', { count: left })}
          </Notice>
        )}
      </>
    );
    return (
      <Screen key="review" scroll={false} {...frame} footer={footer}>
        <CountReview lines={lines} notices={notices} onOpen={open} onDiscard={startAgain} />
      </Screen>
    );
  }

  const line = lines[index];
  const following = lines.slice(index + 1).find((later) => later.problem);
  const unreadable = Boolean(line.text && line.problem);
  const goOn = () => !unreadable && open(following);
  const jumpFromDesk = (code) => {
    const problem = jump(code);
    if (problem) toast.failed(problem);
  };
  const footer = (
    <>
      <ActionButton
        grow
        kind="soft"
        label={t('counts.pad.previous')}
        disabled={!index}
        onPress={() => open(lines[index - 1])}
      />
      <ActionButton
        grow
        kind={line.text ? 'solid' : 'soft'}
        label={t(line.text ? 'counts.pad.next' : 'counts.pad.skip')}
        disabled={unreadable}
        onPress={goOn}
      />
    </>
  );
  const actions = [
    { icon: 'qr-code-outline', label: t('counts.jump.title'), onPress: () => setScanning(true) },
    { icon: 'list', label: t('counts.review.open'), onPress: () => open() },
  ];
  return (
    <Screen {...frame} subtitle={progress} actions={actions} footer={footer}>
      <CountNotices draft={draft} />
      <CountPad
        key={openId}
        line={line}
        next={following?.compartment}
        onEdit={(edit) => draft.type(line.compartment, edit)}
        onNext={goOn}
        onScan={jumpFromDesk}
        lapsed={draft.lapsed}
      />
      <JumpSheet visible={scanning} onScan={jump} onClose={() => setScanning(false)} />
    </Screen>
  );
}
