import { useEffect } from 'react';

import { useConfirm } from '../components/common/DialogProvider';
import { formatCount } from '../domain/text';
import { acknowledgeQuarantine } from '../stores/loadActions';
import { useApp, useSession } from './useApp';

/** Tells the user that stored records failed to load. The notice returns at each start until the user closes it. */
export function useQuarantineNotice(): void {
  const app = useApp();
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
    }).then(() => acknowledgeQuarantine(app));
  }, [app, confirm, recordCount]);
}
