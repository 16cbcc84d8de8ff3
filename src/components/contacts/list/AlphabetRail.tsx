import { useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { INDEX_LETTERS } from '../../../contacts/listEntries';
import { playHaptic } from '../../../lib/haptics';
import { sizes, spacing } from '../../../theme';
import { Text } from '../../ui';

export const RAIL_WIDTH = 24;
const MAX_LETTER_HEIGHT = 18;
const MIN_LETTER_HEIGHT = 13;
const LAST_INDEX = INDEX_LETTERS.length - 1;

/** The letters at the list's edge. A tap or drag reaches all 27, also where only half of them fit. */
export function AlphabetRail({ onSelect }: { onSelect: (letter: string) => void }) {
  const [height, setHeight] = useState(INDEX_LETTERS.length * MAX_LETTER_HEIGHT);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const railTop = useRef(0);
  const letterHeight = height / INDEX_LETTERS.length;

  function selectIndex(index: number) {
    const letter = INDEX_LETTERS[index];
    if (letter) {
      playHaptic('selection');
      setSelectedIndex(index);
      onSelect(letter);
    }
  }

  function getTouchedIndex({ nativeEvent }: GestureResponderEvent): number {
    const index = Math.floor((nativeEvent.pageY - railTop.current) / letterHeight);
    return Math.min(Math.max(index, 0), LAST_INDEX);
  }

  function handleTouchStart(event: GestureResponderEvent) {
    // On Android, `locationY` of later events is relative to whichever view is under the finger.
    railTop.current = event.nativeEvent.pageY - event.nativeEvent.locationY;
    selectIndex(getTouchedIndex(event));
  }

  function handleTouchMove(event: GestureResponderEvent) {
    if (getTouchedIndex(event) !== selectedIndex) {
      selectIndex(getTouchedIndex(event));
    }
  }

  return (
    <View style={styles.column}>
      <View
        accessible
        role="slider"
        aria-label="Jump to letter"
        aria-valuemin={0}
        aria-valuemax={LAST_INDEX}
        aria-valuenow={selectedIndex}
        aria-valuetext={INDEX_LETTERS[selectedIndex]}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleTouchStart}
        onResponderMove={handleTouchMove}
        style={styles.rail}
      >
        {INDEX_LETTERS.map((letter, index) => (
          <View key={letter} aria-hidden style={styles.letter}>
            <Text
              variant="caption2"
              weight="semibold"
              color="primaryText"
              allowFontScaling={false}
              selectable={false}
              style={styles.text}
            >
              {letterHeight < MIN_LETTER_HEIGHT && index % 2 === 1 ? '·' : letter}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    right: 0,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  // The left padding widens the touch target.
  rail: {
    flex: 1,
    maxHeight: INDEX_LETTERS.length * MAX_LETTER_HEIGHT,
    paddingLeft: sizes.touchTarget - RAIL_WIDTH,
  },
  letter: {
    flex: 1,
    width: RAIL_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  text: { position: 'absolute' },
});
