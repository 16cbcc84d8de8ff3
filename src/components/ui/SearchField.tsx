import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, getHitSlop, radii, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const FIELD_HEIGHT = 40;

interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  size?: 'regular' | 'large';
  containerStyle?: StyleProp<ViewStyle>;
}

export function SearchField({ size = 'regular', containerStyle, ...inputProps }: SearchFieldProps) {
  const styles = useStyles();
  return (
    <View style={[styles.box, size === 'large' && styles.largeBox, containerStyle]}>
      <Icon isInline name="search-outline" size={18} color="textMuted" />
      <Input
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        hitSlop={getHitSlop(FIELD_HEIGHT)}
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={20}
          iconSize={18}
          color="outline"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

interface SearchButtonProps {
  placeholder: string;
  onPress: () => void;
  containerStyle?: StyleProp<ViewStyle>;
}

/** A button drawn like a SearchField, for opening a search screen. */
export function SearchButton({ placeholder, onPress, containerStyle }: SearchButtonProps) {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={placeholder}
      hitSlop={getHitSlop(FIELD_HEIGHT)}
      onPress={() => onPress()}
      style={[styles.box, containerStyle]}
    >
      <Icon isInline name="search-outline" size={18} color="textMuted" />
      <Text color="textMuted" numberOfLines={1} style={styles.placeholder}>
        {placeholder}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  largeBox: { minHeight: sizes.control, paddingHorizontal: spacing.lg },
  input: { flex: 1, alignSelf: 'stretch', paddingVertical: spacing.xs },
  placeholder: { flex: 1, paddingVertical: spacing.xs },
}));
