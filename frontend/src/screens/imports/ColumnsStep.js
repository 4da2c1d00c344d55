import { IMPORT_FIELDS, IMPORT_NEEDS } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  Choices,
  Icon,
  Notice,
  Panel,
  Row,
  RowGroup,
  Screen,
  Section,
  Sheet,
  Text,
} from '../../components/common';
import { dotted } from '../../utils/wording';

function Question({ question: { code, choices, ...example }, answer, onAnswer }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'imports.questions' });
  return (
    <Panel gap="sm" icon="help-circle" title={t(code)}>
      <Text>{t('example', { row: example.row, column: example.column, cell: example.cell })}</Text>
      <Choices
        unlabelled
        label={t(code)}
        options={choices.map(({ choice, reading }) => ({ value: choice, label: reading }))}
        value={answer}
        onChange={(choice) => onAnswer({ [code]: choice })}
        hint={t('wholeFile')}
      />
    </Panel>
  );
}

function ColumnSheet({ title, headers, chosen, onChoose, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'imports.columns' });
  const option = (header) => ({
    trailing: (
      <Icon
        name={header === chosen ? 'radio-button-on' : 'radio-button-off'}
        tone={header === chosen ? 'action' : 'fieldLine'}
      />
    ),
    label: header === chosen ? t('chosen', { header: header ?? t('none') }) : undefined,
    onPress: () => onChoose(header),
  });
  return (
    <Sheet visible title={title} onClose={onClose}>
      <RowGroup>
        <Row title={t('none')} {...option(null)} />
        {headers.map(({ name, example }) => (
          <Row key={name} title={name} caption={example || t('empty')} {...option(name)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}

export function ColumnsStep({ kind, flow: { draft, reading, choose }, onNext, onBack }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'imports' });
  const [editing, setEditing] = useState(null);
  const { file, report, choices, questions } = draft;
  const { columns, headers } = report;

  const fields = Object.keys(IMPORT_FIELDS[kind]);
  const label = (field) => t([`${kind}.fields.${field}`, `fields.${field}`]);
  const lacking = Object.values(IMPORT_NEEDS[kind]).flatMap((names) =>
    names.some((name) => columns[name]) ? [] : names[0],
  );
  const spare = fields.filter((field) => !columns[field] && !lacking.includes(field));
  const unused = headers.filter(({ name, example }) => example && !Object.values(columns).includes(name));

  function captionOf(field) {
    const { example } = headers.find(({ name }) => name === columns[field]);
    const order = ['expiry', 'past'].includes(IMPORT_FIELDS[kind][field].type) && report.date_order;
    return dotted(
      t('columns.from', { header: columns[field], example: example || t('columns.empty') }),
      order && t(`columns.${order}`),
    );
  }
  function assign(header) {
    const others = fields.map((field) => [field, (columns[field] !== header && columns[field]) || null]);
    choose({ columns: { ...Object.fromEntries(others), [editing]: header } });
    setEditing(null);
  }

  const unready = lacking.length > 0 || report.problems.some((problem) => problem.choices);
  return (
    <Screen
      title={t('columns.title')}
      subtitle={dotted(file.name, report.sheet, t('rows', { count: report.summary.rows }))}
      progress={{ step: 2, of: 3 }}
      onStepBack={onBack}
      footer={
        <ActionButton
          grow
          label={t('columns.next')}
          busy={reading.isPending}
          disabled={unready}
          onPress={onNext}
        />
      }
    >
      {Object.values(questions).map((question) => (
        <Question key={question.code} question={question} answer={choices[question.code]} onAnswer={choose} />
      ))}
      <Notice>{t('columns.advice')}</Notice>
      <RowGroup>
        {lacking.map((field) => (
          <Row
            key={field}
            icon="alert"
            tone="danger"
            title={label(field)}
            caption={t('columns.lacking')}
            onPress={() => setEditing(field)}
          />
        ))}
        {fields
          .filter((field) => columns[field])
          .map((field) => (
            <Row
              key={field}
              icon="checkmark"
              tone="success"
              title={label(field)}
              caption={captionOf(field)}
              onPress={() => setEditing(field)}
            />
          ))}
      </RowGroup>
      {spare.length > 0 && (
        <Section title={t('columns.spare')}>
          {unused.length > 0 && (
            <Text variant="caption">
              {t('columns.unused', { headers: unused.map(({ name }) => name).join(', ') })}
            </Text>
          )}
          <Choices
            unlabelled
            label={t('columns.spare')}
            options={spare.map((field) => ({ value: field, label: label(field), icon: 'add' }))}
            onChange={setEditing}
          />
        </Section>
      )}
      {editing && !reading.isPending && (
        <ColumnSheet
          title={t('columns.which', { field: label(editing) })}
          headers={headers}
          chosen={columns[editing] ?? null}
          onChoose={assign}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}
