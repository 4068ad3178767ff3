import { type ReactElement } from 'react';

import type { ActivityNotice } from '@/features/clock/domain/activityLog.types';
import { getNoticeKey, listUnresolvedNotices } from '@/features/clock/domain/activityNotices';
import { useRecordQuery } from '@/services/useRecordQuery';

import { ActionWarning } from './ActionWarning';
import { EndTimePrompt } from './EndTimePrompt';
import { LongShiftPrompt } from './LongShiftPrompt';
import { TipsPrompt } from './TipsPrompt';

/** What the taps on the lock screen and the widget left to ask or tell. */
export function ActivityNotices(): ReactElement {
  const notices =
    useRecordQuery(({ activityLog, shiftsByMonth }) =>
      listUnresolvedNotices(activityLog.notices, shiftsByMonth),
    ) ?? [];
  // One shift at a time, so that a week of widget use does not push Start off the screen.
  const latestTipsNotice = notices.findLast(({ kind }) => kind === 'tipsMissing');

  function renderNotice(notice: ActivityNotice): ReactElement | null {
    const key = getNoticeKey(notice);
    switch (notice.kind) {
      case 'tipsMissing':
        return notice === latestTipsNotice ? <TipsPrompt key={key} notice={notice} /> : null;
      case 'longShift':
        return <LongShiftPrompt key={key} notice={notice} />;
      case 'endUnconfirmed':
        return <EndTimePrompt key={key} notice={notice} />;
      default:
        return <ActionWarning key={key} notice={notice} />;
    }
  }

  return <>{notices.map(renderNotice)}</>;
}
