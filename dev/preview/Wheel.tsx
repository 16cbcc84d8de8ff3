import { useEffect, useRef } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';

import { Text } from '../../src/components/ui';
import { radii, useTheme } from '../../src/theme';

const ROW_HEIGHT = 44;
const VISIBLE_ROW_COUNT = 5;

interface WheelProps {
  label: string;
  options: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** A scrolling column of radio buttons that centers the selected one. */
export function Wheel({ label, options, selectedIndex, onSelect }: WheelProps) {
  const { colors } = useTheme();
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: selectedIndex * ROW_HEIGHT, animated: false });
  }, [selectedIndex]);

  return (
    <ScrollView
      ref={scrollRef}
      role="radiogroup"
      aria-label={label}
      style={styles.wheel}
      contentContainerStyle={styles.content}
    >
      {options.map((option, index) => {
        const isSelected = index === selectedIndex;
        return (
          <Pressable
            key={index}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(index)}
            style={[styles.row, isSelected && { backgroundColor: colors.fill }]}
          >
            <Text
              variant={isSelected ? 'title2' : 'body'}
              color={isSelected ? 'text' : 'textMuted'}
              isTabular
            >
              {option}
            </Text>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wheel: { flex: 1, height: ROW_HEIGHT * VISIBLE_ROW_COUNT },
  content: { paddingVertical: (ROW_HEIGHT * (VISIBLE_ROW_COUNT - 1)) / 2 },
  row: {
    height: ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});
