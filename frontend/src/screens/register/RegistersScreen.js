import { itemTitle, quantityParts } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { Figure, Inline, Pill, QueryList, Row, Screen } from '../../components/common';
import { LastCounted } from '../../components/register/RegisterSummary';
import { getCaptionLabel } from '../../components/stock/ItemIdentity';
import { useRegisters } from '../../hooks/registers';
import { useWard } from '../../hooks/session';
import { dotted } from '../../utils/wording';

function RegisterRow({ register, onPress }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'register.list' });
  const { item, closed, open_doses: doses, open_discrepancies: discrepancies } = register;
  return (
    <Row
      icon="book"
      letters={register.label}
      tone={closed ? 'neutral' : 'restricted'}
      title={itemTitle(item)}
      caption={dotted(item.form, register.unit_name, getCaptionLabel(register.label))}
      trailing={closed ? undefined : <Figure {...quantityParts(register.balance, item)} />}
      onPress={onPress}
    >
      {!closed && <LastCounted register={register} />}
      {doses + discrepancies > 0 && (
        <Inline wrap gap="xs">
          {doses > 0 && <Pill tone="restricted" icon="hourglass" label={t('openDoses', { count: doses })} />}
          {discrepancies > 0 && (
            <Pill tone="danger" icon="alert-circle" label={t('discrepancies', { count: discrepancies })} />
          )}
        </Inline>
      )}
    </Row>
  );
}

export function RegistersScreen({ navigation }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'register.list' });
  const query = useRegisters();
  const anyClosed = query.data?.some((register) => register.closed);
  const open = (register) =>
    navigation.navigate('Register', { compartmentId: register.compartment_id, itemId: register.item_id });
  return (
    <Screen scroll={false} title={t('title')} subtitle={useWard().name}>
      <QueryList
        query={query}
        keyOf={(register) => register.compartment_id + register.item_id}
        headingOf={anyClosed ? (register) => t(register.closed ? 'closed' : 'inUse') : undefined}
        renderRow={(register) => <RegisterRow register={register} onPress={() => open(register)} />}
        empty={{ icon: 'book', title: t('emptyTitle'), message: t('emptyMessage') }}
      />
    </Screen>
  );
}
