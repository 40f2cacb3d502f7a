import { router, useLocalSearchParams, usePathname } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFocusRegion } from '@/platform/keyboard-navigation';
import { BackBar, goBack } from '@/ui/screen';
import { createStyleHook } from '@/ui/theme';
import { useLayout } from '@/ui/use-layout';

const useStyles = createStyleHook((palette) => ({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  sideList: {
    width: '42%',
    minWidth: 320,
    maxWidth: 440,
    borderRightWidth: 1,
    borderColor: palette.hairline,
  },
  detail: { flex: 1, backgroundColor: palette.surface },
}));

export interface Selection {
  selectedId: string | undefined;
  selectRecord: (id: string) => void;
  /** Shows another record without adding a step for Back, as after a create. */
  replaceSelection: (id: string) => void;
  clearSelection: () => void;
}

/** The selection is the route's `id` parameter, so it survives rotation and reload, and can be linked to. */
export function useSelection(): Selection {
  const { id: selectedId, ...otherParams } = useLocalSearchParams<{ id?: string }>();
  const pathname = usePathname();
  const isPhone = useLayout() === 'phone';
  // `otherParams` is a new object at every render, and the rows of a list depend on `selectRecord`.
  const paramsJson = JSON.stringify(otherParams);
  const selectRecord = useCallback(
    (id: string) =>
      isPhone
        ? router.push({ pathname, params: { ...(JSON.parse(paramsJson) as object), id } })
        : router.setParams({ id }),
    [isPhone, pathname, paramsJson],
  );
  return {
    selectedId,
    selectRecord,
    replaceSelection: (id) => router.setParams({ id }),
    clearSelection: () => (isPhone ? goBack(pathname) : router.setParams({ id: undefined })),
  };
}

export interface ListDetailProps {
  /** The list pane, usually a ListScreen. */
  children: ReactNode;
  /** The detail pane, usually a Screen. */
  renderDetail: (id: string) => ReactNode;
  /** Fills the detail pane of a tablet while nothing is selected. */
  placeholder: ReactNode;
}

/** Two panes on a tablet. On a phone, the detail is a second screen on the stack. */
export function ListDetail({ children, renderDetail, placeholder }: ListDetailProps): ReactNode {
  const styles = useStyles();
  const isPhone = useLayout() === 'phone';
  const { selectedId, clearSelection } = useSelection();
  const hasSelection = selectedId !== undefined;
  const focusProps = useFocusRegion(selectedId);

  return (
    <View style={styles.panes}>
      {!(isPhone && hasSelection) && (
        <View testID="list-pane" style={isPhone ? styles.pane : styles.sideList}>
          {children}
        </View>
      )}
      {(!isPhone || hasSelection) && (
        <View key={selectedId} testID="detail-pane" {...focusProps} style={styles.detail}>
          {isPhone && <BackBar onPress={clearSelection} />}
          {hasSelection ? renderDetail(selectedId) : placeholder}
        </View>
      )}
    </View>
  );
}
