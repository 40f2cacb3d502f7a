import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from '@/ui/layout';
import { createStyleHook, LIST_GUTTER, READING_WIDTH, space } from '@/ui/theme';

const useStyles = createStyleHook((palette) => ({
  gutter: { alignItems: 'center', paddingHorizontal: LIST_GUTTER },
  block: {
    width: '100%',
    maxWidth: READING_WIDTH,
    paddingVertical: space.lg,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  indented: { paddingLeft: space.xl },
}));

/** One ruled entry of a conversation, at reading width. */
export function ConversationBlock({
  isIndented,
  children,
}: {
  isIndented?: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.gutter}>
      <Column gap="xs" style={[styles.block, isIndented && styles.indented]}>
        {children}
      </Column>
    </View>
  );
}
