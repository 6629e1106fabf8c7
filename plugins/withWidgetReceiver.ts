import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const PROVIDER_CLASS = 'app.togs.widget.OutfitWidgetProvider';
const ACTIONS = [
  'android.appwidget.action.APPWIDGET_UPDATE',
  'android.intent.action.TIME_SET',
  'android.intent.action.TIMEZONE_CHANGED',
];

const RECEIVER = {
  $: {
    'android:name': PROVIDER_CLASS,
    'android:label': '@string/togs_widget_title',
    // The system's broadcasts also reach a receiver that is not exported.
    'android:exported': 'false' as const,
  },
  'intent-filter': [{ action: ACTIONS.map((name) => ({ $: { 'android:name': name } })) }],
  'meta-data': [
    { $: { 'android:name': 'android.appwidget.provider', 'android:resource': '@xml/togs_widget_info' } },
  ],
};

const withWidgetReceiver: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const otherReceivers = application.receiver?.filter(({ $ }) => $['android:name'] !== PROVIDER_CLASS);
    application.receiver = [...(otherReceivers ?? []), RECEIVER];
    return modConfig;
  });

export default withWidgetReceiver;
