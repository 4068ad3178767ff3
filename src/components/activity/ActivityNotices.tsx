import { type ReactElement } from 'react';

import { useNoticeSlot } from '@/components/ui/NoticeSlot';
import { getNoticeKey, listUnresolvedNotices } from '@/features/clock/domain/activityNotices';
import { useRecordQuery } from '@/services/useRecordQuery';

import { ActionWarning } from './ActionWarning';
import { EndTimePrompt } from './EndTimePrompt';
import { LongShiftPrompt } from './LongShiftPrompt';
import { TipsPrompt } from './TipsPrompt';

/** What the taps on the lock screen and the widget left to ask or tell, one at a time. */
export function ActivityNotices(): ReactElement | null {
  const notices =
    useRecordQuery(({ activityLog, shiftsByMonth }) =>
      listUnresolvedNotices(activityLog.notices, shiftsByMonth),
    ) ?? [];
  // A question about hours precedes the request for tips.
  const notice = notices.findLast(({ kind }) => kind !== 'tipsMissing') ?? notices.at(-1);
  const isVisible = useNoticeSlot('activity', notice !== undefined);
  if (!notice || !isVisible) return null;

  const key = getNoticeKey(notice);
  switch (notice.kind) {
    case 'tipsMissing':
      return <TipsPrompt key={key} notice={notice} />;
    case 'longShift':
      return <LongShiftPrompt key={key} notice={notice} />;
    case 'endUnconfirmed':
      return <EndTimePrompt key={key} notice={notice} />;
    default:
      return <ActionWarning key={key} notice={notice} />;
  }
}
