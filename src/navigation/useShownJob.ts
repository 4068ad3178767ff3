import { useRoute } from '@react-navigation/native';
import { createContext, useContext, useEffect } from 'react';

/** The id of the job that each tab shows, by route name. */
export type ShownJobIds = Map<string, string | undefined>;

export const ShownJobIdsContext = createContext<ShownJobIds | null>(null);

/** Makes the centre button add to `jobId` while the calling tab is focused. */
export function useShownJob(jobId: string | undefined): void {
  const { name } = useRoute();
  const shownJobIds = useContext(ShownJobIdsContext);
  useEffect(() => {
    shownJobIds?.set(name, jobId);
  }, [shownJobIds, name, jobId]);
}
