import { useCallback } from 'react';

import { useToast } from '../components/common/ToastProvider';
import type { AppContext } from '../stores/appContext';
import type { SuggestionResult } from '../stores/suggestionActions';
import { useApp } from './useApp';
import { usePaywall } from './usePaywall';
import { useSaveAction } from './useSaveAction';

type SuggestionRequest = (app: AppContext) => Promise<SuggestionResult>;

const RESULT_MESSAGES: Partial<Record<SuggestionResult, string>> = {
  noAlternative: "You've seen every outfit that fits today. Add clothes or keep fewer items for more.",
  itemUnavailable: "That item isn't available for outfits right now.",
};
const NO_OUTFIT_MESSAGE = "There's nothing in your closet to complete that outfit yet.";

/** Returns a function that runs a request and reports its result. At the limit, a purchase repeats the request. */
export function useSuggestionRequest(): (request: SuggestionRequest) => void {
  const app = useApp();
  const openPaywall = usePaywall();
  const showToast = useToast();
  const runSave = useSaveAction();

  return useCallback(
    (request) => {
      function reportResult(result: SuggestionResult): void {
        if (result === 'limitReached') return openPaywall('suggestionLimit', runRequest);
        // With `unmetOccasion` set, Today's card already names what is missing.
        const isUnexplained = result === 'noOutfit' && !app.suggestion.getState().unmetOccasion;
        const message = isUnexplained ? NO_OUTFIT_MESSAGE : RESULT_MESSAGES[result];
        if (message) showToast(message);
      }
      function runRequest(): void {
        void runSave(request(app).then(reportResult));
      }
      runRequest();
    },
    [app, openPaywall, runSave, showToast],
  );
}
