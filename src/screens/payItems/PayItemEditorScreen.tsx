import { type ReactElement, useState } from 'react';

import { PayItemForm } from '@/components/payItems/PayItemForm';
import { useJob } from '@/features/jobs/application/useJobs';
import type { RootScreenProps } from '@/navigation/navigation.types';
import { useServices } from '@/services/ServicesContext';

export function PayItemEditorScreen({
  route: { params },
}: RootScreenProps<'PayItemEditor'>): ReactElement | null {
  const { database } = useServices();
  // The item is read once, so that the form stays on screen while it closes after a delete.
  const [source] = useState(() =>
    'payItemId' in params
      ? database.store.getState().payItems.find(({ id }) => id === params.payItemId)
      : params,
  );
  const job = useJob(source?.jobId);
  return source && job ? <PayItemForm source={source} initialJob={job} /> : null;
}
