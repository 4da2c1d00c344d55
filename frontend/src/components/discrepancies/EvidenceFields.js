import { MAX_NOTE_LENGTH } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { Panel, TextField } from '../common';
import { PhotoField } from './PhotoField';

export function EvidenceFields({ label, placeholder, note, onNote, photo, onPhoto, tried }) {
  const { t } = useTranslation();
  return (
    <Panel>
      <TextField
        multiline
        label={label}
        placeholder={placeholder}
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChange={onNote}
        error={tried && !note.trim() && t('discrepancies.noteRequired')}
      />
      <PhotoField value={photo.uri} onChange={onPhoto} error={photo.error} />
    </Panel>
  );
}
