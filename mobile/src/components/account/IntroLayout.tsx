import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens.generated';
import { Header, Screen, ScrollContent, Text, useIsNarrowLayout } from '../primitives';

interface IntroLayoutProps {
  leading?: 'back' | 'close' | 'none';
  /** Omitted in a narrow layout, where it would push the footer out of view. */
  illustration?: ReactNode;
  title: string;
  message?: string;
  children: ReactNode;
  /** Aligned to the bottom, and scrolls with the content when the screen is too short. */
  footer: ReactNode;
}

/** A full screen with a large title, for onboarding and the Paywall. */
export function IntroLayout(props: IntroLayoutProps): ReactNode {
  const { leading = 'none', illustration, title, message, children, footer } = props;
  const isNarrow = useIsNarrowLayout();
  return (
    <Screen background="surface">
      <Header leading={leading} />
      <ScrollContent contentContainerStyle={styles.content}>
        {!isNarrow && illustration}
        <Text role="heading" variant={isNarrow ? 'title' : 'display'}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="bodyLarge" color="secondaryText">
            {message}
          </Text>
        )}
        {children}
        <View style={styles.footer}>{footer}</View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: 520, paddingTop: spacing.xs, paddingHorizontal: spacing.xl },
  footer: { marginTop: 'auto', gap: spacing.sm, paddingTop: spacing.sm },
});
