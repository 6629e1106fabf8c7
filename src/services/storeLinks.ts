import { Linking, Platform } from 'react-native';

const SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

/** Opens the store's page for changing or cancelling a subscription. */
export function openSubscriptionManagement(): void {
  void Linking.openURL(SUBSCRIPTIONS_URL);
}
