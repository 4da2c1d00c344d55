import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from './Toasts';

const mapFields = (record, change) => Object.fromEntries(Object.entries(record).flatMap(change));

// A phone's keyboard leaves a space after a word that it completes.
const trimmed = (values) =>
  mapFields(values, ([name, value]) => [[name, typeof value === 'string' ? value.trim() : value]]);

const changesIn = (body, before) =>
  mapFields(body, ([name, value]) =>
    JSON.stringify(value) === JSON.stringify(before[name]) ? [] : [[name, value]],
  );

/**
 * A form that starts at `values`, is checked by the rules' `schema` and is saved by the mutation `saving`.
 * `toBody` turns what was typed into the request, where the two differ, and `submit(more)` can add to that.
 * A refusal shows beside its field. `changesOnly` sends only what was edited, so a colleague's edit is not undone.
 */
export function useRecordForm({ schema, values, toBody = (typed) => typed, changesOnly, saving, onSaved }) {
  const { t } = useTranslation();
  const [start] = useState(values);
  const working = useRef(false);
  const navigation = useNavigation();
  const form = useForm({
    defaultValues: start,
    resolver(typed, ...rest) {
      const body = toBody(trimmed(typed));
      if (!changesOnly) return yupResolver(schema)(body, ...rest);
      return yupResolver(schema.partial())(changesIn(body, toBody(trimmed(start))), ...rest);
    },
  });
  const { isDirty, isSubmitted, isSubmitting } = form.formState;

  // The field may have scrolled out of sight.
  const pointToFields = () => toast.failed(t('common.checkFields'));

  function showRefusal(error) {
    const named = Object.entries(error.fields ?? {}).filter(([name]) => name in start);
    for (const [name, message] of named) form.setError(name, { message });
    if (named.length) pointToFields();
    else toast.failed(error);
    return true;
  }

  // Someone who went back while it was saving must not be sent back a second time.
  const finish = (saved) => navigation.isFocused() && onSaved?.(saved);

  async function submit(more) {
    if (working.current) return;
    working.current = true;
    const save = (body) => saving.mutateAsync({ ...body, ...more }).then(finish, showRefusal);
    await form
      .handleSubmit(save, pointToFields)()
      .finally(() => (working.current = false));
  }

  return {
    control: form.control,
    typed: form.watch(),
    set: (name, value) => form.setValue(name, value, { shouldDirty: true, shouldValidate: isSubmitted }),
    unsaved: isDirty,
    tried: isSubmitted,
    busy: isSubmitting,
    submit,
    showRefusal,
  };
}
