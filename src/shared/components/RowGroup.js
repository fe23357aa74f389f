import { Children } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/useTheme.js';
import { Card } from './Card.js';

/** A card of rows with a line between each two. */
export function RowGroup({ children, ...cardProps }) {
  const styles = useStyles();
  return (
    <Card isFlush {...cardProps}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));
