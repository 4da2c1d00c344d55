import { MANAGERS } from '@twinlatch/rules';
import { CountResultScreen } from '../../screens/counts/CountResultScreen';
import { CountScreen } from '../../screens/counts/CountScreen';
import { DiscrepanciesScreen } from '../../screens/discrepancies/DiscrepanciesScreen';
import { DiscrepancyNoteScreen } from '../../screens/discrepancies/DiscrepancyNoteScreen';
import { DiscrepancyScreen } from '../../screens/discrepancies/DiscrepancyScreen';
import { ReportDiscrepancyScreen } from '../../screens/discrepancies/ReportDiscrepancyScreen';
import { ResolveDiscrepancyScreen } from '../../screens/discrepancies/ResolveDiscrepancyScreen';
import { InsightsScreen } from '../../screens/insights/InsightsScreen';

export const countsScreens = {
  Count: { component: CountScreen, path: 'count' },
  CountResult: { component: CountResultScreen, path: 'count-result' },
  Discrepancies: { component: DiscrepanciesScreen, path: 'discrepancies' },
  Discrepancy: { component: DiscrepancyScreen, path: 'discrepancy' },
  DiscrepancyNote: { component: DiscrepancyNoteScreen, path: 'discrepancy-note' },
  ReportDiscrepancy: { component: ReportDiscrepancyScreen, path: 'report-discrepancy' },
  ResolveDiscrepancy: { component: ResolveDiscrepancyScreen, path: 'resolve-discrepancy', roles: MANAGERS },
  Insights: { component: InsightsScreen, path: 'insights', roles: MANAGERS },
};
