import Constants from 'expo-constants';
import FileText from 'lucide-react-native/icons/file-text';
import Heart from 'lucide-react-native/icons/heart';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../components/common/AppText';
import { FieldRow } from '../components/common/FieldRow';
import { StackHeader } from '../components/common/Headers';
import { Screen } from '../components/common/Screen';
import { SectionHeader } from '../components/common/SectionHeader';
import { AppSettings } from '../components/settings/AppSettings';
import { DeleteAllRow } from '../components/settings/DeleteAllRow';
import { ExportRow } from '../components/settings/ExportRow';
import { ImportRow } from '../components/settings/ImportRow';
import { PlanCard } from '../components/settings/PlanCard';
import { RestorePurchasesRow } from '../components/settings/RestorePurchasesRow';
import { SuggestionSettings } from '../components/settings/SuggestionSettings';
import { SPACING } from '../styles/metrics';
import type { StackScreenProps } from '../types/navigation';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactElement {
  return (
    <Screen isScrollable header={<StackHeader title="Settings" />}>
      <PlanCard />
      <SuggestionSettings />
      <AppSettings />
      <RestorePurchasesRow />

      <SectionHeader title="Your data" />
      <ExportRow />
      <ImportRow />
      <DeleteAllRow />

      <SectionHeader title="About" />
      <FieldRow label="Privacy" icon={ShieldCheck} onPress={() => navigation.navigate('Privacy')} />
      <FieldRow label="Terms" icon={FileText} onPress={() => navigation.navigate('Terms')} />
      <FieldRow label="Credits" icon={Heart} onPress={() => navigation.navigate('Credits')} />
      <AppText variant="caption" color="textSecondary" isCentered style={styles.version}>
        Togs {Constants.expoConfig?.version}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { marginTop: SPACING.xl } });
