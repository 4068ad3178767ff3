import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  useContext,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';

/** Highest priority first. */
const NOTICE_NAMES = [
  // Today
  'runningShift',
  'activity',
  'draft',
  'freeJob',
  'timerOff',
  'backup',
  'reminderOffer',
  // Pay
  'answerCard',
  'openQuestions',
  // Shift editor
  'shiftTime',
  'clockedShift',
] as const;
type NoticeName = (typeof NOTICE_NAMES)[number];
type DueNotices = Partial<Record<NoticeName, boolean>>;

interface NoticeSlot {
  visibleName: NoticeName | undefined;
  setDueNotices: Dispatch<SetStateAction<DueNotices>>;
}

const NoticeSlotContext = createContext<NoticeSlot | null>(null);

/** Of the notices inside it that call `useNoticeSlot`, only one is visible at a time. */
export function NoticeSlotProvider({ children }: PropsWithChildren): ReactElement {
  const [dueNotices, setDueNotices] = useState<DueNotices>({});
  const visibleName = NOTICE_NAMES.find((name) => dueNotices[name]);
  const slot = useMemo(() => ({ visibleName, setDueNotices }), [visibleName]);
  return <NoticeSlotContext value={slot}>{children}</NoticeSlotContext>;
}

/** Returns whether the notice `name` is due and, inside a provider, has the highest priority. */
export function useNoticeSlot(name: NoticeName, isDue: boolean): boolean {
  const slot = useContext(NoticeSlotContext);
  const setDueNotices = slot?.setDueNotices;

  useLayoutEffect(() => {
    if (!isDue || !setDueNotices) return undefined;
    setDueNotices((notices) => ({ ...notices, [name]: true }));
    return () => setDueNotices((notices) => ({ ...notices, [name]: false }));
  }, [name, isDue, setDueNotices]);

  return isDue && (!slot || slot.visibleName === name);
}
