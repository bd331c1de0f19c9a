import { StyleSheet, View } from 'react-native';

import { Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface Stat {
  value: string;
  label: string;
  onPress?: () => void;
}

/** Figures with captions, in columns of equal width. */
export function StatRow({ stats }: { stats: Stat[] }) {
  return (
    <Row align="flex-start" gap="sm">
      {stats.map((stat) => (
        <StatColumn key={stat.label} {...stat} />
      ))}
    </Row>
  );
}

function StatColumn({ value, label, onPress }: Stat) {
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
    <Touchable onPress={() => onPress()} style={styles.column}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.column}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
