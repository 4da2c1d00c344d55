import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDismissNotice } from '../../hooks/home';
import { useTimeText } from '../../hooks/timeText';
import { Notice } from '../common';

const LEADS_TO = {
  pin_blocked: () => ['MySignatures'],
  entry_refused: (notice) => ['Discrepancy', { id: notice.subject_id }],
};

/** What this user must be told. A notice stays until it has been opened. */
export function PersonalNotices({ home }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { when } = useTimeText();
  const dismiss = useDismissNotice();

  function open(notice) {
    dismiss.mutate(notice.id);
    navigation.navigate(...LEADS_TO[notice.kind](notice));
  }
  return home.notices.map((notice) => (
    <Notice
      key={notice.id}
      tone="danger"
      title={t(`home.notices.${notice.kind}.title`)}
      onPress={() => open(notice)}
    >
      {t(`home.notices.${notice.kind}.${notice.by_user_name ? 'by' : 'message'}`, {
        name: notice.by_user_name,
        when: when(notice.created_at),
      })}
    </Notice>
  ));
}
