import { itemTitle, quantityParts } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../utils/wording';
import { ActionButton, ConfirmSheet, Figure, Pill, Row, Text, WindowedList } from '../common';
import { getCaptionLabel } from '../stock/ItemIdentity';

/** A compartment with the figure typed for it, and never with its balance. */
function TypedRow({ line, onPress }) {
  const { t } = useTranslation();
  const { item, label } = line.compartment;
  const flag = line.text
    ? { tone: 'danger', label: t('counts.review.unreadable') }
    : { label: t('counts.review.notCounted') };
  return (
    <Row
      letters={label}
      tone={item.restricted ? 'restricted' : 'action'}
      title={itemTitle(item)}
      caption={dotted(item.form, getCaptionLabel(label))}
      trailing={line.problem ? undefined : <Figure {...quantityParts(line.value, item)} />}
      onPress={onPress}
    >
      {line.problem && <Pill {...flag} />}
    </Row>
  );
}

export function CountReview({ lines, notices, onOpen, onDiscard }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <WindowedList
        header={
          <>
            {notices}
            <Text variant="caption">{t('counts.review.hint')}</Text>
          </>
        }
        rows={lines}
        keyOf={(line) => line.compartment.id}
        renderRow={(line) => <TypedRow line={line} onPress={() => onOpen(line)} />}
        footer={
          lines.some((line) => line.text) && (
            <ActionButton
              kind="plain"
              icon="refresh"
              label={t('counts.review.startAgain')}
              onPress={() => setAsking(true)}
            />
          )
        }
      />
      <ConfirmSheet
        visible={asking}
        title={t('counts.review.discardTitle')}
        message={t('counts.review.discardMessage')}
        confirm={{ label: t('counts.review.discard'), tone: 'danger', onPress: onDiscard }}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
