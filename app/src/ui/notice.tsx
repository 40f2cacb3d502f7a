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
    borderColor: palette.hairline,
    backgroundColor: palette.selected,
  },
  body: { rowGap: 0 },
  message: { flexGrow: 1, flexBasis: 170, paddingVertical: space.md },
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
  const isWarning = tone === 'caution' || tone === 'danger';
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, isWarning && { borderColor: palette[tone] }]}
    >
      <Icon glyph={GLYPHS[tone]} tone={tone} />
      <Row fill wrap style={styles.body}>
        <Text variant="small" style={styles.message}>
          {message}
        </Text>
        {action && <Button variant="plain" {...action} />}
      </Row>
      {children}
    </Row>
  );
}
