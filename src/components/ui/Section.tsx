import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing, useIsLargeText } from '../../theme';
import { Text } from './Text';
import { TextLink, type Action } from './TextLink';

interface SectionHeaderProps {
  title: ReactNode;
  /** Muted text opposite the title. */
  detail?: string;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

/** The small title above a card or a run of list rows, inset by 16 points. */
export function SectionHeader({ title, detail, action, style }: SectionHeaderProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.header, isLargeText && styles.wrappingHeader, style]}>
      <Text
        role="heading"
        variant="footnote"
        weight="semibold"
        color="textSecondary"
        style={isLargeText ? styles.wrappingTitle : styles.title}
      >
        {title}
      </Text>
      {detail ? (
        <Text
          variant="footnote"
          color="textMuted"
          numberOfLines={isLargeText ? undefined : 1}
          style={isLargeText ? styles.wrappingDetail : styles.detail}
        >
          {detail}
        </Text>
      ) : null}
      {action && <TextLink variant="footnote" {...action} />}
    </View>
  );
}

export interface SectionProps extends Partial<SectionHeaderProps> {
  /** A muted note below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Content between an optional SectionHeader and an optional note. */
export function Section({ title, detail, action, footer, style, children }: SectionProps) {
  return (
    <View style={style}>
      {title ? <SectionHeader title={title} detail={detail} action={action} /> : null}
      {children}
      {footer ? (
        <Text variant="footnote" color="textMuted" style={styles.footer}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.tight,
  },
  title: { flex: 1 },
  detail: { maxWidth: '62%' },
  wrappingHeader: { flexWrap: 'wrap', rowGap: 0 },
  wrappingTitle: { flexGrow: 1, flexShrink: 1 },
  wrappingDetail: { flexShrink: 1 },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
