import { useTranslation } from 'react-i18next';
import { useTimeText } from '../../hooks/timeText';
import { dotted, initialsOf } from '../../utils/wording';
import { Disc, Inline, Panel, Section, Stack, Text } from '../common';
import { StoredPhoto } from './Photo';
import { signedAmount } from './wording';

function Note({ disc, title, caption, note, photoPath }) {
  return (
    <Panel>
      <Inline>
        <Disc {...disc} />
        <Stack grow gap="none">
          <Text variant="heading">{title}</Text>
          <Text variant="caption">{caption}</Text>
        </Stack>
      </Inline>
      <Text>{note}</Text>
      {photoPath && <StoredPhoto path={photoPath} />}
    </Panel>
  );
}

export function Resolution({ discrepancy }) {
  const { t } = useTranslation();
  const { when } = useTimeText();
  const { adjusted, outstanding, item, patient, witness_name: witness } = discrepancy;
  const outcome = adjusted ? (patient ? 'recorded' : 'adjusted') : 'unchanged';
  return (
    <Note
      disc={{ icon: 'checkmark', tone: 'success' }}
      title={t(`discrepancies.outcome.${outcome}`, { change: signedAmount(outstanding, item) })}
      caption={dotted(
        when(discrepancy.resolved_at),
        discrepancy.resolved_by_name,
        witness && t('discrepancies.witness', { witness }),
      )}
      note={discrepancy.note}
      photoPath={discrepancy.photo_path}
    />
  );
}

export function Notes({ notes }) {
  const { t } = useTranslation();
  const { when } = useTimeText();
  if (!notes.length) return null;
  return (
    <Section title={t('discrepancies.notes')}>
      {notes.map(({ id, user_name: name, created_at: at, note, photo_path: photoPath }) => (
        <Note
          key={id}
          disc={{ text: initialsOf(name) }}
          title={name}
          caption={when(at)}
          note={note}
          photoPath={photoPath}
        />
      ))}
    </Section>
  );
}
