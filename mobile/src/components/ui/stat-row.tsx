import { useWindowDimensions, View } from 'react-native';

import { Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

const MIN_COLUMN_WIDTH = 54;

interface Stat {
  value: string;
  label: string;
  onPress?: () => void;
}

/** Figures with captions, in columns of equal width that wrap when the text is enlarged. */
export function StatRow({ stats }: { stats: Stat[] }) {
  return (
    <Row wrap align="flex-start" gap="sm">
      {stats.map((stat) => (
        <StatColumn key={stat.label} {...stat} />
      ))}
    </Row>
  );
}

function StatColumn({ value, label, onPress }: Stat) {
  const style = { flexGrow: 1, flexBasis: MIN_COLUMN_WIDTH * useWindowDimensions().fontScale };
  const content = (
    <>
      <Text variant="title" align="center" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}
