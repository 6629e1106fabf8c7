import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { StackHeader } from '../common/Headers';
import { IconBadge } from '../common/IconBadge';
import { Screen } from '../common/Screen';

export interface DocumentSection {
  icon: LucideIcon;
  title: string;
  text?: string;
  entries?: { label: string; text: string }[];
}

interface DocumentPageProps {
  title: string;
  headline: string;
  introduction: string;
  sections: readonly DocumentSection[];
}

function SectionCard({ icon, title, text, entries = [] }: DocumentSection): ReactElement {
  return (
    <Card style={styles.section}>
      <View style={styles.sectionHeader}>
        <IconBadge icon={icon} />
        <AppText role="heading" variant="heading" style={styles.sectionTitle}>
          {title}
        </AppText>
      </View>
      {text ? <AppText color="textSecondary">{text}</AppText> : null}
      {entries.map((entry) => (
        <View key={entry.label} accessible>
          <AppText variant="bodyStrong">{entry.label}</AppText>
          <AppText color="textSecondary">{entry.text}</AppText>
        </View>
      ))}
    </Card>
  );
}

/** A read-only page: a headline, then one card for each section. */
export function DocumentPage({ title, headline, introduction, sections }: DocumentPageProps): ReactElement {
  return (
    <Screen isScrollable header={<StackHeader title={title} />}>
      <View style={styles.page}>
        <View style={styles.introduction}>
          <AppText role="heading" variant="title">
            {headline}
          </AppText>
          <AppText color="textSecondary">{introduction}</AppText>
        </View>
        {sections.map((section) => (
          <SectionCard key={section.title} {...section} />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACING.md },
  introduction: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  section: { gap: SPACING.md },
  sectionHeader: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  sectionTitle: { flex: 1 },
});
