import Bug from 'lucide-react-native/icons/bug';
import CreditCard from 'lucide-react-native/icons/credit-card';
import House from 'lucide-react-native/icons/house';
import Moon from 'lucide-react-native/icons/moon';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Separator } from '../../ui/Separator';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

/** Summarizes docs/privacy.md. Change both together. */
const SECTIONS = [
  {
    icon: Moon,
    title: 'Your sleep',
    text: 'Stages, heart rate, scores and reports are worked out and stored on this iPhone, and left out of backups. We never receive them, and we never write to Health.',
  },
  {
    icon: House,
    title: 'Your home and watch',
    text: 'Device changes go through Apple Home. If you turn on Home hub backup, people who share your home can see that night’s scenes and their times. Your watch shows your night and your alarm.',
  },
  {
    icon: CreditCard,
    title: 'Purchases',
    text: 'Apple handles the payment. To confirm a subscription, the app sends Apple’s record of it and a random ID to our server, which checks it with Apple and keeps nothing. It has no name, email address or card details.',
  },
  {
    icon: Bug,
    title: 'Error reports',
    text: 'When something goes wrong, the app sends its version, an error code and the time to Rollbar, our monitoring service. A report has no health data and no ID for you or your iPhone.',
  },
  {
    icon: ShieldCheck,
    title: 'Your choices',
    text: 'Export or delete all your data in Settings, with or without a subscription. There are no ads and no tracking.',
  },
];

export function PrivacyScreen(): ReactNode {
  return (
    <Sheet title="Privacy" contentStyle={styles.content}>
      <Text variant="bodySerif">There is no account, and your health data stays with you.</Text>
      {SECTIONS.map(({ icon, title, text }) => (
        <View key={title} style={styles.section}>
          <Separator />
          <View style={styles.header}>
            <Icon icon={icon} />
            <Text variant="rowTitle" role="heading" style={styles.title}>
              {title}
            </Text>
          </View>
          <Text variant="secondary" style={styles.paragraph}>
            {text}
          </Text>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  section: { gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10, marginTop: spacing.sm },
  title: { flex: 1 },
  paragraph: { lineHeight: 22 },
});
