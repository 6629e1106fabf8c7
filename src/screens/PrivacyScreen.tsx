import Camera from 'lucide-react-native/icons/camera';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Server from 'lucide-react-native/icons/server';
import Shirt from 'lucide-react-native/icons/shirt';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';

import { DocumentPage, type DocumentSection } from '../components/settings/DocumentPage';

// docs/privacy.md maps these sentences to the request fields. Change both together.
const SECTIONS: DocumentSection[] = [
  {
    icon: Camera,
    title: 'When you add a photo',
    text: 'A smaller copy goes to the Togs server, without the place, time or camera details. The server cuts out the garment and tags it in memory, then forgets it. It never saves the photo, passes it on or trains on it.',
  },
  {
    icon: Shirt,
    title: 'When Togs picks an outfit',
    text: 'These go to the Togs server, which keeps none of them. No photos are included.',
    entries: [
      {
        label: 'Each item that could suit the day',
        text: 'A random ID, category, type, colours, warmth, formality, whether it is a favourite, and the days since you wore it or Togs suggested it.',
      },
      {
        label: 'The weather, without the place',
        text: 'Temperature, feels-like temperature now and at its lowest, chance of rain, conditions, and whether you need outerwear.',
      },
      {
        label: 'Your request',
        text: 'The occasion, your personal fit, any items to include, and recent outfits to avoid.',
      },
    ],
  },
  {
    icon: CloudSun,
    title: 'When the weather updates',
    text: 'Your position, or that of the city you chose, is rounded to two decimals (about 1 km) and goes only to the weather source. The Togs server never receives it. City search happens on your phone.',
  },
  {
    icon: Server,
    title: 'What the server keeps',
    text: 'Like any server, ours and the weather source see your IP address. To prevent overload, ours keeps a scrambled form of it for about a minute. It also counts the total number of requests each day.',
  },
  {
    icon: CreditCard,
    title: 'When you subscribe',
    text: 'Your app store handles the payment. Togs learns only whether Premium is active, and until when.',
  },
  {
    icon: Smartphone,
    title: 'What Togs never sends',
    text: 'Prices, brands, notes, tags, outfit names and your calendar. Notifications and the widget are made on your phone.',
  },
  {
    icon: Upload,
    title: 'Copies that you control',
    text: "An export or a shared outfit picture goes only where you send it. An export has no password, so keep it somewhere safe. Your phone's own backup can include your closet if you have turned it on. Delete all data, in Settings, removes your closet from this phone.",
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <DocumentPage
      title="Privacy"
      headline="Your closet stays with you"
      introduction="Togs has no accounts, adverts or tracking. Here is everything that leaves your phone."
      sections={SECTIONS}
    />
  );
}
