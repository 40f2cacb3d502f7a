import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from './button';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { createStyleHook, radius, space, usePalette } from './theme';

const GLYPHS = { muted: Info, positive: CircleCheck, caution: CircleAlert, danger: CircleAlert };

const useStyles = createStyleHook((palette) => ({
  notice: {
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderRadius: radius.control,
    backgroundColor: palette.surface,
  },
  message: { flex: 1, paddingVertical: space.md },
}));

export interface NoticeProps {
  message: string;
  tone?: keyof typeof GLYPHS;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
  children?: ReactNode;
}

export function Notice({ message, tone = 'muted', action, children }: NoticeProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { borderColor: tone === 'muted' ? palette.hairline : palette[tone] }]}
    >
      <Icon glyph={GLYPHS[tone]} tone={tone} />
      <Text variant="small" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="plain" {...action} />}
      {children}
    </Row>
  );
}
