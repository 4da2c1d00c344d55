import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { toast } from './Toasts';

const mapFields = (record, change) => Object.fromEntries(Object.entries(record).flatMap(change));

// A phone's keyboard leaves a space after a word that it completes.
const trimmed = (values) =>
  mapFields(values, ([name, value]) => [[name, typeof value === 'string' ? value.trim() : value]]);

/**
 * A form that starts at `values`, is checked by the rules' `schema` and is saved by the mutation `saving`.
 * A refusal shows beside its field. `changesOnly` sends only what was edited, so a colleague's edit is not undone.
 */
export function useRecordForm({ schema, values, changesOnly, saving, onSaved }) {
  const [start] = useState(values);
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: start,
    resolver: (typed, ...rest) => yupResolver(schema)(trimmed(typed), ...rest),
  });

  function showRefusal(error) {
    const named = Object.entries(error.fields ?? {}).filter(([name]) => name in start);
    for (const [name, message] of named) setError(name, { message });
    if (!named.length) toast.failed(error);
  }
  const toSend = (field) =>
    changesOnly && JSON.stringify(field[1]) === JSON.stringify(start[field[0]]) ? [] : [field];
  const save = (typed) =>
    saving.mutate(mapFields(typed, toSend), { onSuccess: onSaved, onError: showRefusal });
  return {
    control,
    unsaved: formState.isDirty,
    busy: formState.isSubmitting || saving.isPending,
    submit: handleSubmit(save),
  };
}
