import { useTranslation } from 'react-i18next';
import { NotLoaded, Screen } from '../../components/common';
import { useReentry } from '../../components/dispense/useReentry';
import { DispenseFlow } from './DispenseFlow';

function ReentryFlow({ correctionId, patientId }) {
  const { t } = useTranslation();
  const query = useReentry(correctionId);
  const reentry = query.data;
  if (!reentry) {
    return (
      <Screen title={t('dispense.checkTitle')}>
        <NotLoaded query={query} />
      </Screen>
    );
  }
  return (
    <DispenseFlow
      patientId={patientId ?? reentry.patientId}
      compartmentId={reentry.compartmentId}
      reentryValues={reentry.values}
    />
  );
}

/** Admitting a patient from the first step returns here with their `patientId`, which restarts the flow. */
export function DispenseScreen({ route }) {
  const { patientId, compartmentId, unitId, correctionId } = route.params ?? {};
  if (correctionId) return <ReentryFlow key={patientId} correctionId={correctionId} patientId={patientId} />;
  return <DispenseFlow key={patientId} patientId={patientId} compartmentId={compartmentId} unitId={unitId} />;
}
