import { isManager } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { ActionButton, NotLoaded, Notice, RowGroup, Screen, Section } from '../../components/common';
import { DiscrepancyRow } from '../../components/discrepancies/DiscrepancyRow';
import { Inquiry } from '../../components/discrepancies/Inquiry';
import { Notes, Resolution } from '../../components/discrepancies/Notes';
import { Advice, Summary } from '../../components/discrepancies/Summary';
import { kindName } from '../../components/discrepancies/wording';
import { EntryList } from '../../components/entries/EntryList';
import { EntryRow } from '../../components/entries/EntryRow';
import { Statement } from '../../components/witness/Statement';
import { useDiscrepancy, useMovementsSinceAgreed } from '../../hooks/discrepancies';
import { useUser } from '../../hooks/session';
import { useTimeText } from '../../hooks/timeText';

function Findings({ discrepancy }) {
  const { t } = useTranslation();
  const { when } = useTimeText();
  const user = useUser();
  const { status, signature, others_open: others } = discrepancy;
  return (
    <>
      <Summary discrepancy={discrepancy} />
      <Advice discrepancy={discrepancy} />
      {status === 'resolved' && <Resolution discrepancy={discrepancy} />}
      {status === 'open' && !isManager(user) && <Notice>{t('discrepancies.pharmacistResolves')}</Notice>}
      {signature && (
        <Section title={t('discrepancies.questioned')} note={when(signature.created_at)}>
          <Statement statement={signature.statement} />
        </Section>
      )}
      <Notes notes={discrepancy.notes} />
      {others.length > 0 && (
        <Section title={t('discrepancies.alsoOpen')}>
          <RowGroup>
            {others.map((other) => (
              <DiscrepancyRow key={other.id} discrepancy={other} />
            ))}
          </RowGroup>
        </Section>
      )}
      {discrepancy.compartment && <Inquiry discrepancy={discrepancy} />}
    </>
  );
}

export function DiscrepancyScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const user = useUser();
  const query = useDiscrepancy(id);
  const movements = useMovementsSinceAgreed(id);
  const discrepancy = query.data;
  if (!discrepancy) {
    return (
      <Screen title={t('discrepancies.one')}>
        <NotLoaded query={query} />
      </Screen>
    );
  }

  const isLater = (line) => new Date(line.created_at) > new Date(discrepancy.observed_at);
  const refetch = () => Promise.all([query.refetch(), movements.refetch()]);
  const footer = (
    <>
      <ActionButton
        grow
        kind="soft"
        label={t('discrepancies.note.title')}
        onPress={() => navigation.navigate('DiscrepancyNote', { id })}
      />
      {discrepancy.status === 'open' && isManager(user) && (
        <ActionButton
          grow
          label={t('discrepancies.resolve.action')}
          onPress={() => navigation.navigate('ResolveDiscrepancy', { id })}
        />
      )}
    </>
  );
  const nothingMoved = {
    compact: true,
    icon: 'pause',
    title: t('discrepancies.inquiry.noMovement'),
    message: t('discrepancies.inquiry.noMovementHint'),
  };
  return (
    <Screen scroll={false} title={t('discrepancies.one')} subtitle={kindName(t, discrepancy)} footer={footer}>
      <EntryList
        // Once resolved, it starts again from the top, where the outcome is.
        key={discrepancy.status}
        query={{ ...movements, refetch }}
        header={<Findings discrepancy={discrepancy} />}
        headingOf={(line) =>
          t(isLater(line) ? 'discrepancies.inquiry.after' : 'discrepancies.inquiry.before')
        }
        about="compartment"
        renderRow={(line) => <EntryRow dated line={line} about="compartment" />}
        empty={discrepancy.compartment && nothingMoved}
      />
    </Screen>
  );
}
