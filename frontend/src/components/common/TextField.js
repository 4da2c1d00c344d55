import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { useNoteActivity } from '../../hooks/session';
import { makeStyles, useLook } from '../../theme';
import { ErrorText } from './ErrorText';
import { Icon } from './Icon';
import { Inline, Stack } from './Layout';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

/** The bordered box of any field. Other props go to its TextInput. */
export function FieldBox({
  label,
  value,
  onChange,
  onBlur,
  icon,
  suffix,
  trailing,
  invalid,
  lettering = 'field',
  align,
  style,
  ...input
}) {
  const { colors, type } = useLook();
  const styles = useStyles();
  const noteActivity = useNoteActivity();
  const [focused, setFocused] = useState(false);
  return (
    <Inline
      gap="sm"
      style={[
        styles.box,
        icon && styles.afterIcon,
        focused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
    >
      {icon && <Icon name={icon} size="inline" />}
      <TextInput
        autoComplete="off"
        autoCorrect={false}
        {...input}
        aria-label={label}
        aria-invalid={Boolean(invalid)}
        value={value ?? ''}
        onChangeText={(text) => {
          noteActivity();
          onChange(text);
        }}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        placeholderTextColor={colors.muted}
        style={[
          styles.input,
          type[lettering],
          { textAlign: align },
          !icon && !align && styles.padded,
          input.multiline && styles.tall,
        ]}
      />
      {Boolean(suffix) && (
        <Text tone="muted" style={styles.suffix}>
          {suffix}
        </Text>
      )}
      {trailing}
    </Inline>
  );
}

/** A label above any control, and its error or hint beneath. */
export function Labelled({ label, optional, error, hint, hintTone, grow, children }) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs" grow={grow}>
      {Boolean(label) && (
        <Inline gap="sm" align="baseline">
          <Text variant="label">{label}</Text>
          {optional && <Text variant="caption">{t('common.optional')}</Text>}
        </Inline>
      )}
      {children}
      {error ? (
        <ErrorText>{error}</ErrorText>
      ) : (
        Boolean(hint) && (
          <Text variant={hintTone ? 'note' : 'caption'} tone={hintTone}>
            {hint}
          </Text>
        )
      )}
    </Stack>
  );
}

/** `onChange` gets the text. */
export function TextField({ label, optional, error, hint, hintTone, grow, ...box }) {
  return (
    <Labelled label={label} optional={optional} error={error} hint={hint} hintTone={hintTone} grow={grow}>
      <FieldBox {...box} label={label} invalid={Boolean(error)} />
    </Labelled>
  );
}

export function SearchField({ label, value, onChange, ...input }) {
  const { t } = useTranslation();
  const clear = (
    <RoundButton kind="plain" icon="close-circle" label={t('common.clear')} onPress={() => onChange('')} />
  );
  return (
    <FieldBox
      icon="search"
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={200}
      placeholder={label}
      {...input}
      label={label}
      value={value}
      onChange={onChange}
      trailing={value ? clear : null}
    />
  );
}

/** Ties any field (`as`, a TextField by default) to a react-hook-form `control`. */
export function FormField({ as: Field = TextField, control, name, ...props }) {
  const { field, fieldState } = useController({ control, name });
  return <Field {...props} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />;
}

const useStyles = makeStyles(({ colors, tones, space, radius, size }) => ({
  box: {
    backgroundColor: colors.surface,
    borderColor: colors.fieldLine,
    borderWidth: size.line,
    borderRadius: radius.control,
  },
  afterIcon: { paddingLeft: space.md },
  focused: {
    borderColor: tones.action.ink,
    outlineColor: tones.action.ink,
    outlineStyle: 'solid',
    outlineWidth: size.line,
  },
  invalid: { borderColor: tones.danger.ink, outlineColor: tones.danger.ink },
  input: {
    flex: 1,
    minWidth: 0,
    width: 0,
    minHeight: size.touch,
    padding: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  padded: { paddingHorizontal: space.md },
  tall: { minHeight: size.touch * 2, paddingVertical: space.md, textAlignVertical: 'top' },
  suffix: { flexShrink: 0, paddingRight: space.md },
}));
