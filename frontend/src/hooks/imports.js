import { useMutation } from '@tanstack/react-query';
import { MINUTE, Refusal, SECOND } from '@twinlatch/rules';
import { useEffect, useState } from 'react';
import { discardFile } from '../services/discardFile';
import { appendFile } from '../services/formFile';
import { useApi, useRead, useWrite } from './api';
import { useDevice } from './device';
import { useWard } from './session';

const PATIENCE_MS = 3 * MINUTE;

async function sendFile(api, { kind, wardId, file, onProgress }, fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries({ ...fields, ...(kind !== 'items' && { ward_id: wardId }) }))
    form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  await appendFile(form, file);
  return api.upload(`/imports/${kind}`, form, { timeout: PATIENCE_MS, onProgress });
}

const questionsIn = (report) =>
  Object.fromEntries(
    report.problems.filter((problem) => problem.choices).map((problem) => [problem.code, problem]),
  );

/**
 * One file on its way in. Its `draft` holds the `file`, the user's `choices`, the `report` that those gave,
 * the `questions` asked so far, and the rows whose proposal to restrict was `declined`.
 */
export function useImport(kind, { onError }) {
  const api = useApi();
  const { newId } = useDevice();
  const [draft, setDraft] = useState(null);
  const [sent, setSent] = useState(0);
  const target = { kind, wardId: useWard()?.id, onProgress: setSent };

  const held = draft?.file;
  useEffect(() => (held ? () => discardFile(held) : undefined), [held]);

  // Both answers can name patients, so neither is kept once the screen has closed.
  const reading = useMutation({
    gcTime: 0,
    async mutationFn({ file, choices = {}, questions }) {
      const report = await sendFile(api, { ...target, file }, choices);
      const asked = { ...questions, ...questionsIn(report) };
      const stillDeclined = (line) => file === held && line.proposed && draft.declined.includes(line.row);
      const declined = report.rows.filter(stillDeclined).map((line) => line.row);
      setDraft({ id: newId(), file, choices, report, questions: asked, declined, readAt: Date.now() });
    },
    onError(error, { file }) {
      if (file !== held) discardFile(file);
      onError(error);
    },
  });
  const saving = useWrite(
    (_api, { id, file, choices, declined }) =>
      sendFile(
        api,
        { ...target, file },
        { ...choices, unrestricted_rows: declined, client_id: id, commit: true },
      ),
    {
      gcTime: 0,
      onMutate: () => setSent(0),
      // A refusal means that the preview is out of date.
      onError: (error, refused) => error instanceof Refusal && reading.mutate(refused),
    },
  );
  const written = useRead(saving.isPending && `/imports/${saving.variables.id}/progress`, undefined, {
    refetchInterval: SECOND / 2,
    // The count goes just before the answer comes, and the bar must not fall back.
    structuralSharing: (last, next) => next ?? last ?? null,
  }).data;

  return {
    draft,
    reading,
    saving,
    progress: { sent, written },
    choose: (choices) => reading.mutate({ ...draft, choices: { ...draft.choices, ...choices } }),
    setRestricted(row, restricted) {
      const others = draft.declined.filter((other) => other !== row);
      setDraft({ ...draft, id: newId(), declined: restricted ? others : [...others, row] });
    },
  };
}
