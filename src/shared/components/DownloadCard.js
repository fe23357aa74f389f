import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens.js';
import { Button } from './Button.js';
import { Card } from './Card.js';
import { Icon } from './Icon.js';
import { IconTile } from './IconTile.js';
import { ListRow } from './ListRow.js';
import { Notice } from './Notice.js';
import { ProgressBar } from './ProgressBar.js';

/**
 * The state of one optional download. `progress` runs from 0 to 1, `notice` holds the props of a
 * `Notice`, and `actions` those of each `Button`, with `accessibilityLabel` for a fuller name.
 */
export function DownloadCard({
  icon,
  hue,
  title,
  subtitle,
  isComplete,
  progress,
  notice,
  actions = [],
  style,
}) {
  return (
    <Card style={style}>
      <ListRow
        leading={<IconTile icon={icon} hue={hue} />}
        title={title}
        subtitle={subtitle}
        trailing={isComplete ? <Icon name="checkmark-circle" color="success" /> : null}
        style={styles.heading}
      />
      {progress !== undefined && <ProgressBar progress={progress} label={title} />}
      {notice && <Notice {...notice} />}
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(({ accessibilityLabel, ...buttonProps }) => (
            <Button
              key={buttonProps.label}
              variant="secondary"
              aria-label={accessibilityLabel ?? buttonProps.label}
              style={styles.action}
              {...buttonProps}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1, minHeight: 44 },
});
