import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Option } from './option';
import { CountBadge } from './status-chip';
import { Text } from './text';
import { createStyleHook, space } from './theme';
import { Touchable } from './touchable';

const useStyles = createStyleHook((palette) => ({
  bar: { borderBottomWidth: 1, borderColor: palette.hairline },
  tabs: { gap: space.lg },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: palette.accent },
}));

interface TabsProps<Value> {
  options: readonly (Option<Value> & { count?: number })[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function Tabs<Value extends string | number>({
  options,
  value,
  onChange,
}: TabsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Text variant="label" tone={isSelected ? 'accent' : 'muted'}>
                {option.label}
              </Text>
              <CountBadge count={option.count} />
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
