import type { AppContext } from './appContext';

/** Loads the stored data and reports the outcome in `session.loadStatus`. Never rejects. */
export async function loadData({ data, session }: AppContext): Promise<void> {
  session.setState({ loadStatus: 'loading' });
  try {
    const { unreadableKeys } = await data.load();
    session.setState({ loadStatus: 'ready', quarantinedRecordCount: unreadableKeys.length });
  } catch {
    session.setState({ loadStatus: 'failed' });
  }
}
