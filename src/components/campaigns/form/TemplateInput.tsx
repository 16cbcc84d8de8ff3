import { View } from 'react-native';

import { FIRST_NAME_PLACEHOLDER, splitByPlaceholder } from '../../../campaigns/placeholder';
import { createThemedStyles } from '../../../theme';
import { Input, Text, type InputProps } from '../../ui';

/**
 * A growing multiline input that marks each placeholder. A controlled input cannot style a range,
 * so the marks belong to an invisible copy of the text behind it.
 */
export function TemplateInput(props: InputProps & { value: string }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Text aria-hidden color="transparent" textBreakStrategy="simple" style={styles.underlay}>
        {splitByPlaceholder(props.value).map((segment, index) => (
          <Text key={index} style={segment === FIRST_NAME_PLACEHOLDER && styles.placeholder}>
            {segment}
          </Text>
        ))}
      </Text>
      <Input
        {...props}
        multiline
        scrollEnabled={false}
        textBreakStrategy="simple"
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1 },
  underlay: { position: 'absolute', top: 0, left: 0, right: 0, textAlign: 'auto' },
  placeholder: { backgroundColor: colors.primaryMuted },
  input: { position: 'relative', minHeight: 72 },
}));
