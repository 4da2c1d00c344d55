import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhotoUpload } from '../../hooks/photos';
import { discardFile } from '../../services/discardFile';
import { failureText } from '../../utils/failureText';
import { toast } from '../common';
import { useSaving } from '../witness/useSaving';

/**
 * `useSaving` for a form with a note and a photo, which it adds to the call's body. Pass `fields` to EvidenceFields.
 * The photo goes first, and only once. If that fails, nothing is sent and the form stays as it is.
 */
export function useSavingWithEvidence(options) {
  const { t } = useTranslation();
  const upload = usePhotoUpload();
  const saving = useSaving(options);
  const [note, setNote] = useState('');
  const [photo, setPhoto] = useState({ uri: null });
  const [tried, setTried] = useState(false);
  const [uploading, setUploading] = useState(false);
  // The cache directory is not encrypted, so a photo is deleted when it is replaced or its form closes.
  useEffect(() => (photo.uri ? () => discardFile({ uri: photo.uri }) : undefined), [photo.uri]);
  const amend = (changes) =>
    setPhoto((latest) => (latest.uri === photo.uri ? { uri: photo.uri, ...changes } : latest));

  async function sendPhoto() {
    setUploading(true);
    try {
      const path = await upload(photo.uri);
      amend({ path });
      return path;
    } catch (error) {
      amend({ error: t('discrepancies.photo.failed') });
      toast.failed(`${t('discrepancies.photo.notSent')} ${failureText(error)}`);
      return null;
    } finally {
      setUploading(false);
    }
  }

  /** With no `call`, the rest of the form has a problem, and this only points out its own. */
  async function save(call) {
    setTried(true);
    if (!call || !note.trim())
      return toast.failed(t(call ? 'discrepancies.noteRequired' : 'discrepancies.incomplete'));
    const path = photo.uri && (photo.path ?? (await sendPhoto()));
    if (photo.uri && !path) return null;
    return saving.save({ ...call, body: { ...call.body, note, photo_path: path } });
  }

  return {
    ...saving,
    save,
    tried,
    busy: saving.busy || uploading,
    started: Boolean(note || photo.uri),
    fields: { note, onNote: setNote, photo, onPhoto: (uri) => setPhoto({ uri }), tried },
  };
}
