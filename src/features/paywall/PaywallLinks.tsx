import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRestorePurchases } from '../../state/use-restore-purchases';
import { useServices } from '../../state/use-services';
import { Text } from '../../ui/Text';
import { colors, sizes, spacing } from '../../ui/theme';
import { showErrorToast } from '../../ui/toasts';
import { Touchable, type TouchableProps } from '../../ui/Touchable';

const STANDARD_EULA_URL = 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';

export function PaywallLinks(): ReactNode {
  const { phoneSystem } = useServices();
  const { restorePurchases, isRestoring } = useRestorePurchases();

  const openTerms = async (): Promise<void> => {
    const result = await phoneSystem.openUrl(STANDARD_EULA_URL);
    if (result.isErr())
      showErrorToast('Couldn’t open the terms', 'Check that Safari is allowed in Screen Time.');
  };

  return (
    <View style={styles.links}>
      <PaywallLink label={isRestoring ? 'Restoring…' : 'Restore'} onPress={restorePurchases} />
      <PaywallLink label="Terms" role="link" onPress={openTerms} />
      <PaywallLink label="Privacy" onPress={() => router.navigate('/privacy')} />
    </View>
  );
}

function PaywallLink({ label, ...props }: TouchableProps & { label: string }): ReactNode {
  return (
    <Touchable style={styles.link} {...props}>
      <Text variant="note" font="medium" color={colors.primary}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The targets' empty lower edge may overlap the bottom inset; the text stays above it.
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginBottom: -spacing.xs,
  },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
});
