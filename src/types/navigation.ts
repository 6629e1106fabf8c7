import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LocalDate } from './calendar';
import type { PaywallReason } from './premium';

export type TabRoutes = {
  /** `styledItemId` requests an outfit around that item ("Style this"). */
  Today: { styledItemId: string } | undefined;
  Closet: undefined;
  Outfits: undefined;
  Stats: undefined;
};

export type ItemListKind = 'unworn' | 'mostWorn' | 'leastWorn' | 'costPerWear';

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  AddItem: { draftId: string };
  BulkAdd: undefined;
  EditItem: { itemId: string };
  ItemDetail: { itemId: string };
  ItemList: { kind: ItemListKind };
  OutfitDetail: { outfitId: string };
  /** `outfitId` edits that outfit. `plannedDate` plans the new outfit once it is saved. */
  OutfitCanvas: { outfitId?: string; plannedDate?: LocalDate } | undefined;
  Calendar: undefined;
  CitySearch: undefined;
  Settings: undefined;
  NotificationSettings: undefined;
  WidgetGuide: undefined;
  Privacy: undefined;
  Terms: undefined;
  Credits: undefined;
  Paywall: { reason: PaywallReason };
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation reads route types through declaration merging.
    interface RootParamList extends StackRoutes {}
  }
}
