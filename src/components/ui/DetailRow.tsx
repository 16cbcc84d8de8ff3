import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsLargeText, type ColorToken } from '../../theme';
import { Row, type RowProps } from './Row';
import { Text } from './Text';

interface DetailRowProps extends RowProps {
  label: string;
  /** Plain text. Pass `children` for anything else. */
  value?: string;
  valueColor?: ColorToken;
  align?: 'left' | 'right';
  labelWidth?: number;
  trailing?: ReactNode;
}

/** A muted label followed by its value, such as "E-mail  maria@example.com", or above it with large text. */
export function DetailRow({
  label,
  value,
  valueColor,
  align = 'left',
  labelWidth = 52,
  trailing,
  children,
  ...rowProps
}: DetailRowProps) {
  const isLargeText = useIsLargeText();
  const isRightAligned = align === 'right' && !isLargeText;
  return (
    <Row {...rowProps}>
      <View style={isLargeText ? styles.stack : styles.line}>
        <Text variant="subhead" color="textMuted" style={{ minWidth: labelWidth }}>
          {label}
        </Text>
        <View
          style={[
            styles.value,
            !isLargeText && styles.inlineValue,
            isRightAligned && styles.rightValue,
          ]}
        >
          {children}
          {value ? (
            <Text
              color={valueColor}
              align={isRightAligned ? 'right' : 'left'}
              weight={align === 'right' ? 'medium' : 'regular'}
              style={styles.valueText}
            >
              {value}
            </Text>
          ) : null}
        </View>
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stack: { flex: 1 },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  inlineValue: { flex: 1 },
  rightValue: { justifyContent: 'flex-end' },
  valueText: { flexShrink: 1, minWidth: 0 },
});
