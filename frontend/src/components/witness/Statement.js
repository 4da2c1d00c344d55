import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeText } from '../../hooks/timeText';
import { dotted } from '../../utils/wording';
import { Facts, Hero, Panel, Row, Rule, Stack, Text, TitleBar } from '../common';
import { AllergyLine, identityLine } from '../patients/PatientIdentity';
import { CountStatement, isCount } from './CountStatement';
import { actionName, partFacts, partsOf, partTitle } from './statementText';

/** What is being signed, exactly as the server will record it. */
export function Statement({ statement }) {
  const { t } = useTranslation();
  const { moment } = useTimeText();
  if (isCount(statement)) return <CountStatement statement={statement} />;
  const patient = statement.find((line) => line.patient)?.patient;
  return (
    <Panel gap="sm">
      {partsOf(statement).map((part, index) => (
        <Fragment key={part.id}>
          {index > 0 && <Rule />}
          <Stack gap="none">
            <Text variant="section">{partTitle(part)}</Text>
            <Text variant="caption">{dotted(actionName(t, part.lines), part.item.form)}</Text>
          </Stack>
          <Facts bare facts={partFacts(t, part, moment)} />
        </Fragment>
      ))}
      {patient && (
        <>
          <Rule />
          <Stack gap="none">
            <Text variant="heading">{t('witness.facts.for', { name: patient.name })}</Text>
            <Text variant="caption">{identityLine(t, patient)}</Text>
            <AllergyLine patient={patient} />
          </Stack>
        </>
      )}
    </Panel>
  );
}

/** The navy top of every screen on which somebody signs. */
export function SigningHero({ statement, children, ...titleBar }) {
  return (
    <Hero tone="restricted">
      <TitleBar onSolid {...titleBar} />
      {statement && <Statement statement={statement} />}
      {children}
    </Hero>
  );
}

/** A statement in a list. */
export function StatementRow({ statement, detail, ...row }) {
  const { t } = useTranslation();
  const [first, ...others] = partsOf(statement);
  const items = others.length
    ? t('witness.andMore', { first: partTitle(first), count: others.length })
    : partTitle(first);
  const action = dotted(actionName(t, statement), statement.find((line) => line.patient)?.patient.name);
  // A count or a delivery of several items is known by its action, not by its first item.
  const [title, caption] = others.length ? [action, items] : [items, action];
  return (
    <Row tone="restricted" title={title} caption={caption} {...row}>
      <Text variant="caption">{detail}</Text>
    </Row>
  );
}
