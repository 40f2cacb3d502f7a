import { COVER_PALETTE } from '@philanthropy/core/theme/palette';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '@/ui/layout';
import { createStyleHook, PaletteContext, radius, space } from '@/ui/theme';
import { useLayout } from '@/ui/use-layout';

const useStyles = createStyleHook((palette) => ({
  panel: { borderRadius: radius.panel, overflow: 'hidden' },
  cover: { backgroundColor: COVER_PALETTE.canvas, columnGap: space.xxxl, rowGap: space.xl },
  figures: { flexShrink: 1, columnGap: 40, rowGap: space.lg },
  footer: {
    paddingVertical: space.sm,
    borderWidth: 1,
    borderTopWidth: 0,
    borderBottomLeftRadius: radius.panel,
    borderBottomRightRadius: radius.panel,
    borderColor: palette.hairline,
    backgroundColor: palette.surface,
  },
}));

interface CoverPanelProps {
  primaryFigure: ReactNode;
  /** The other figures. */
  children: ReactNode;
  footer?: ReactNode;
}

/** The deep green panel that carries the headline figures of Home and of a report. */
export function CoverPanel({ primaryFigure, children, footer }: CoverPanelProps): ReactNode {
  const styles = useStyles();
  const padding = useLayout() === 'phone' ? 20 : space.xxl;
  return (
    <View style={styles.panel}>
      <PaletteContext value={COVER_PALETTE}>
        <Row wrap justify="space-between" style={[styles.cover, { padding }]}>
          {primaryFigure}
          <Row wrap align="flex-start" style={styles.figures}>
            {children}
          </Row>
        </Row>
      </PaletteContext>
      {footer ? (
        <View style={[styles.footer, { paddingHorizontal: padding }]}>{footer}</View>
      ) : null}
    </View>
  );
}
