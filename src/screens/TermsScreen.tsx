import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Scale from 'lucide-react-native/icons/scale';
import Shirt from 'lucide-react-native/icons/shirt';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { DocumentPage, type DocumentSection } from '../components/settings/DocumentPage';
import { FREE_DAILY_SUGGESTION_LIMIT, FREE_ITEM_LIMIT } from '../domain/limits';

const SECTIONS: DocumentSection[] = [
  {
    icon: Shirt,
    title: 'Your closet is yours',
    text: "You own your photos and everything you enter. We keep no copy, so we can't bring back a closet from a lost phone. Export it now and then.",
  },
  {
    icon: Sparkles,
    title: 'Free and Premium',
    entries: [
      {
        label: 'Free',
        text: `Up to ${FREE_ITEM_LIMIT} items, a daily outfit and ${FREE_DAILY_SUGGESTION_LIMIT} more suggestions a day.`,
      },
      {
        label: 'Premium',
        text: 'Billed by your app store each month or year. It renews automatically unless you cancel in the store at least 24 hours before the period ends. Refunds follow the rules of the store.',
      },
      {
        label: 'If Premium ends',
        text: `You keep every item and outfit. You can add items again once you have fewer than ${FREE_ITEM_LIMIT}.`,
      },
    ],
  },
  {
    icon: CloudSun,
    title: 'Suggestions are a guide',
    text: "Tags, outfits and forecasts can be wrong. Don't rely on Togs for warnings of severe weather.",
  },
  {
    icon: Scale,
    title: 'Fair use',
    text: 'Add only photos that you may use, and use our server only through the app. It can be busy or unavailable at times. Nothing here limits your rights as a consumer.',
  },
];

export function TermsScreen(): ReactElement {
  return (
    <DocumentPage
      title="Terms"
      headline="Terms of use"
      introduction="By using Togs you agree to these few points."
      sections={SECTIONS}
    />
  );
}
