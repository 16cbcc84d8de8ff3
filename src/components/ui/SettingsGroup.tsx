import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { Section, type SectionProps } from './Section';

const ICON_ROW_DIVIDER_INSET = 60;

interface SettingsGroupProps extends SectionProps {
  /** The default aligns with rows that have an icon. Use 16 for rows without one. */
  dividerInset?: number;
  /** `flush` omits the card and extends the rows over the 16-point margins of a sheet or screen. */
  variant?: 'card' | 'flush';
  children: ReactNode;
}

/** A Section of rows separated by dividers. */
export function SettingsGroup({
  dividerInset = ICON_ROW_DIVIDER_INSET,
  variant = 'card',
  children,
  ...sectionProps
}: SettingsGroupProps) {
  const rows = Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider inset={dividerInset} />}
        {row}
      </Fragment>
    ));
  return (
    <Section {...sectionProps}>
      {variant === 'card' ? (
        <Card isPadded={false}>{rows}</Card>
      ) : (
        <View style={styles.flush}>{rows}</View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  flush: { marginHorizontal: -spacing.lg },
});
