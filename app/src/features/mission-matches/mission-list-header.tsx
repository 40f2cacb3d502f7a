import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { createStyleHook, LIST_GUTTER } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useLayout } from '@/ui/use-layout';
import { useSelection } from '@/views/list-detail';
import { MissionCarousel } from './mission-carousel';

const useStyles = createStyleHook((palette) => ({
  row: {
    width: '100%',
    paddingHorizontal: LIST_GUTTER,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  selected: { backgroundColor: palette.selected },
}));

/** A phone shows the matches here. A tablet shows a row that returns the detail pane to them. */
export function MissionListHeader({ fundId }: { fundId: string }): ReactNode {
  const styles = useStyles();
  const { selectedId, clearSelection } = useSelection();
  const isPhone = useLayout() === 'phone';
  if (isPhone) return <MissionCarousel fundId={fundId} />;

  const isSelected = selectedId === undefined;
  return (
    <Touchable
      onPress={clearSelection}
      aria-current={isSelected}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Row>
        <Icon glyph={Compass} tone="brass" />
        <Text variant="strong">For your mission</Text>
      </Row>
    </Touchable>
  );
}
