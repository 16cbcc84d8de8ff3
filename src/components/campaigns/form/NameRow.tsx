import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../../theme';
import { DetailRow, FieldError, Input } from '../../ui';

export const ROW_LABEL_WIDTH = 40;

interface NameRowProps {
  name: string;
  onChange: (name: string) => void;
  error?: string;
}

export function NameRow({ name, onChange, error }: NameRowProps) {
  return (
    <>
      <DetailRow label="Name" labelWidth={ROW_LABEL_WIDTH} style={styles.row}>
        <Input
          aria-label="Campaign name"
          placeholder="Only you see this"
          enterKeyHint="done"
          value={name}
          onChangeText={onChange}
          style={styles.input}
        />
      </DetailRow>
      {error && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 0 },
  input: { flex: 1, minHeight: sizes.control },
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
