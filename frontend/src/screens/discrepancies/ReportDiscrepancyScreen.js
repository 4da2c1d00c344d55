import { readQuantity } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NeedsConnection, Panel, QuantityField, Screen, toast } from '../../components/common';
import { EvidenceFields } from '../../components/discrepancies/EvidenceFields';
import { useSavingWithEvidence } from '../../components/discrepancies/useSavingWithEvidence';
import { ItemHeading, placeName } from '../../components/stock/ItemIdentity';
import { StockPicker } from '../../components/stock/StockPicker';
import { SaveButton } from '../../components/witness/SaveButton';
import { useStock } from '../../hooks/stock';
import { currentTime } from '../../services/clock';
import { dotted } from '../../utils/wording';

const NOT_COUNTED = { text: '' };

export function ReportDiscrepancyScreen({ navigation, route }) {
  const { t } = useTranslation();
  const givenId = route.params?.compartmentId;
  const [chosenId, setChosenId] = useState(givenId);
  const [figure, setFigure] = useState(NOT_COUNTED);
  const compartment = useStock().data?.compartments.find(({ id }) => id === chosenId);
  const { save, busy, started, fields } = useSavingWithEvidence({
    onSaved({ data }) {
      toast.done(t('discrepancies.report.saved'));
      navigation.replace('Discrepancy', { id: data.id });
    },
  });
  const frame = { title: t('discrepancies.report.title'), unsaved: started };
  const what = t('discrepancies.report.what');

  function choose(id) {
    setChosenId(id);
    setFigure(NOT_COUNTED);
  }
  if (!compartment) {
    return (
      <Screen {...frame} scroll={false} subtitle={t('discrepancies.report.where')}>
        <NeedsConnection what={what}>
          <StockPicker expiredIsFine onChoose={(choice) => choose(choice.compartment.id)} />
        </NeedsConnection>
      </Screen>
    );
  }

  const { item } = compartment;
  function submit() {
    const { value, problem } = readQuantity(figure.text, item);
    const body = {
      compartment_id: compartment.id,
      ...(!problem && { counted: value, counted_at: figure.at }),
    };
    save(problem && problem !== 'empty' ? null : { path: '/discrepancies', body, label: what });
  }
  return (
    <Screen
      {...frame}
      onStepBack={givenId ? undefined : () => choose(null)}
      footer={<SaveButton label={t('discrepancies.report.send')} busy={busy} onPress={submit} />}
    >
      <NeedsConnection what={what}>
        <Panel>
          <ItemHeading item={item} caption={dotted(item.form, placeName(compartment))} />
          <QuantityField
            plain
            allowZero
            item={item}
            label={t('discrepancies.report.counted')}
            caption={t('discrepancies.report.countedHint')}
            value={figure.text}
            onChange={(text) => setFigure({ text, at: currentTime().toISOString() })}
          />
        </Panel>
        <EvidenceFields
          {...fields}
          label={t('discrepancies.report.note')}
          placeholder={t('discrepancies.report.placeholder')}
        />
      </NeedsConnection>
    </Screen>
  );
}
