import { View } from 'react-native';

const MAX_ROW_COUNT = 10;

/** Stands in for LegendList, which draws no rows until it has a size. Jest lays nothing out. */
export function LegendList({ data, renderItem, keyExtractor, ListHeaderComponent }) {
  return (
    <View>
      {ListHeaderComponent}
      {data.slice(0, MAX_ROW_COUNT).map((item, index) => (
        <View key={keyExtractor(item)}>{renderItem({ item, index })}</View>
      ))}
    </View>
  );
}
