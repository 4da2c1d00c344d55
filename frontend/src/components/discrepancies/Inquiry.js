import { formatQuantity } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useTimeText } from '../../hooks/timeText';
import { dotted, initialsOf } from '../../utils/wording';
import { Notice, Row, RowGroup, Section } from '../common';

/** Where an inquiry starts: when the compartment last agreed, and who was at it between then and the difference. */
export function Inquiry({ discrepancy: { last_agreed: agreed, people, item } }) {
  const { t } = useTranslation();
  const { when } = useTimeText();
  const share = ({ made, witnessed }) =>
    dotted(
      made && t('discrepancies.inquiry.made', { count: made }),
      witnessed && t('discrepancies.inquiry.witnessed', { count: witnessed }),
    );
  return (
    <Section title={t('discrepancies.inquiry.title')}>
      {agreed ? (
        <Notice
          tone="success"
          title={t('discrepancies.inquiry.agreed', { amount: formatQuantity(agreed.balance, item) })}
        >
          {dotted(when(agreed.at), t(`discrepancies.kinds.${agreed.kind}.name`), agreed.user_name)}
        </Notice>
      ) : (
        <Notice>{t('discrepancies.inquiry.neverAgreed')}</Notice>
      )}
      {people.length > 0 && (
        <RowGroup>
          {people.map((person) => (
            <Row
              key={person.id}
              letters={initialsOf(person.name)}
              tone="neutral"
              title={person.name}
              caption={share(person)}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
