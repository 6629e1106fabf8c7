import { useEffect } from 'react';

import { useConfirm } from '../components/common/DialogProvider';
import { formatCount } from '../domain/text';
import { useSession } from './useApp';

/** Tells the user when stored records failed to load at this start. */
export function useQuarantineNotice(): void {
  const recordCount = useSession((session) => session.quarantinedRecordCount);
  const confirm = useConfirm();
  useEffect(() => {
    if (recordCount === 0) return;
    void confirm({
      title: `${formatCount(recordCount, 'saved record')} couldn't be opened`,
      message:
        'Togs has set the damaged data aside and kept your photos. Everything else opened as usual. If you have an export, import it in Settings to bring back what is missing.',
      confirmLabel: 'OK',
      cancelLabel: null,
    });
  }, [confirm, recordCount]);
}
