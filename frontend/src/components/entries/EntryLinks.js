import { useNavigation } from '@react-navigation/native';
import { foldEntries, itemTitle, secondSigner } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useDispense } from '../../hooks/dispenses';
import { useUser, useWard } from '../../hooks/session';
import { dotted } from '../../utils/wording';
import { Notice, Row, RowGroup, Section } from '../common';
import { formatRecordLocation } from '../stock/ItemIdentity';
import { EntryGroup } from './EntryList';
import { formatEntryDose } from './entryText';

const REDONE_ON = { dispense: 'Dispense', restock: 'Restock' };

function useOpener() {
  const navigation = useNavigation();
  return (screen, params) => () => navigation.push(screen, params);
}

/** What a reader must know before trusting an entry. */
export function EntryNotices({ entry }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'activity.notices' });
  const open = useOpener();
  const user = useUser();
  const { state, name } = secondSigner(entry);
  const notice = (key, tone, icon, onPress) => (
    <Notice tone={tone} icon={icon} title={t(`${key}.title`, { name })} onPress={onPress}>
      {t(`${key}.message`)}
    </Notice>
  );
  return (
    <>
      {entry.reversed_by &&
        notice('corrected', 'warning', 'create', open('Entry', { id: entry.reversed_by }))}
      {entry.reverses &&
        notice('corrects', 'warning', 'create', open('Entry', { id: entry.reverses.client_id }))}
      {['disputed', 'disowned'].includes(state) && notice(state, 'danger', undefined, open('Discrepancies'))}
      {state === 'awaiting' &&
        (entry.user_id === user.id
          ? notice('awaiting', 'restricted', 'create')
          : notice('toSign', 'restricted', 'create', open('Countersign', { id: entry.client_id })))}
    </>
  );
}

/** The rest of a dose's story: what else was recorded against it, and a way to return or waste what is out. */
export function DoseSequel({ dispenseId, operationId }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'activity.links' });
  const open = useOpener();
  const dispense = useDispense(dispenseId).data;
  if (!dispense) return null;
  // An entry that has not been sent yet has no page to open.
  const others = dispense.entries.filter((entry) => entry.client_id !== operationId && entry.seq);
  const isOpen = dispense.open_dose !== '0';
  return (
    <>
      {(isOpen || (dispense.account.out !== '0' && !dispense.iv_id)) && (
        <RowGroup>
          <Row
            icon={isOpen ? 'hourglass' : 'arrow-undo'}
            tone={isOpen ? 'restricted' : 'action'}
            title={t('unused')}
            caption={
              isOpen &&
              t('open', { dose: formatEntryDose(dispense.open_dose, dispense), item: dispense.item.name })
            }
            onPress={open('Unused', { dispenseId })}
          />
        </RowGroup>
      )}
      {others.length > 0 && (
        <Section title={t('sameDose')}>
          <EntryGroup entries={others} about={dispense.iv_id ? 'patient' : 'dose'} />
        </Section>
      )}
    </>
  );
}

export function EntryLinks({ entries }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'activity.links' });
  const open = useOpener();
  const navigation = useNavigation();
  const ward = useWard();
  const [first] = entries;
  const redoneOn = first.reversed_by && !first.iv_id && first.ward_id === ward.id && REDONE_ON[first.type];
  const redoParams =
    first.type === 'dispense' ? { correctionId: first.reversed_by } : { compartmentId: first.compartment_id };
  const links = [
    redoneOn && {
      icon: 'refresh',
      title: t('redo'),
      // Replacing this screen keeps the user from landing on the same link once the entry is made.
      onPress: () => navigation.replace(redoneOn, redoParams),
    },
    first.iv_id && { icon: 'water', title: t('bag'), onPress: open('Bag', { id: first.iv_id }) },
    first.order_id && {
      icon: 'cart',
      title: t('order', { number: first.order_number }),
      onPress: open('Order', { id: first.order_id }),
    },
    first.discrepancy_id && {
      icon: 'flag',
      title: t('discrepancy'),
      onPress: open('Discrepancy', { id: first.discrepancy_id }),
    },
    ...foldEntries(entries.filter((entry) => entry.restricted)).map((line) => ({
      icon: 'book',
      tone: 'restricted',
      title: t('register', { number: line.seq }),
      caption: dotted(itemTitle(line.item), formatRecordLocation(line)),
      onPress: open('Register', { compartmentId: line.compartment_id, itemId: line.item_id }),
    })),
  ].filter(Boolean);
  if (!links.length) return null;
  return (
    <RowGroup>
      {links.map((link) => (
        <Row key={dotted(link.title, link.caption)} {...link} />
      ))}
    </RowGroup>
  );
}
