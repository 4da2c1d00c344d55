import { lineOutcome } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { ActionButton, Message, Notice, QueryList, Screen } from '../../components/common';
import { ResultRow } from '../../components/counts/CountRows';
import { useCount } from '../../hooks/counts';
import { useTimeText } from '../../hooks/timeText';

const agrees = (line) => lineOutcome(line) === 'agreed';

function Verdict({ count }) {
  const { t } = useTranslation();
  const { when } = useTimeText();
  const { lines, signature, user_name: first } = count;
  const differing = lines.filter((line) => !agrees(line)).length;
  const status = signature?.disowned ? 'disowned' : signature?.status;
  const by = status === 'signed' ? t('counts.both', { first, second: signature.witness_name }) : first;
  const verdict = differing
    ? {
        icon: 'alert',
        tone: 'danger',
        title: t('counts.result.someDiffer', { differing, count: lines.length }),
      }
    : { icon: 'checkmark', tone: 'success', title: t('counts.result.allAgree', { count: lines.length }) };
  return (
    <>
      <Message {...verdict} message={t('counts.result.saved', { when: when(count.created_at), by })} />
      {['awaiting', 'disputed', 'disowned'].includes(status) && (
        <Notice tone={status === 'awaiting' ? 'restricted' : 'danger'}>
          {t(`counts.result.${status}`, { name: signature.witness_name })}
        </Notice>
      )}
    </>
  );
}

export function CountResultScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useCount(route.params.id);
  const count = query.data;
  return (
    <Screen
      scroll={false}
      title={t(count?.handover ? 'counts.result.handoverTitle' : 'counts.result.title')}
      subtitle={count?.unit_name}
      footer={<ActionButton grow label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <QueryList
        query={query}
        rows={count && [...count.lines].sort((a, b) => agrees(a) - agrees(b))}
        keyOf={(line) => line.compartment_id}
        header={count && <Verdict count={count} />}
        headingOf={(line) => t(agrees(line) ? 'counts.result.agreed' : 'counts.result.didNotAgree')}
        renderRow={(line) => <ResultRow line={line} />}
      />
    </Screen>
  );
}
