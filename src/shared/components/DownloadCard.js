import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens.js';
import { Button } from './Button.js';
import { Card } from './Card.js';
import { Icon } from './Icon.js';
import { IconTile } from './IconTile.js';
import { ListRow } from './ListRow.js';
import { Notice } from './Notice.js';
import { ProgressBar } from './ProgressBar.js';

const ACTION_APPEARANCES = {
  download: { icon: 'download-outline', variant: 'primary' },
  resume: { icon: 'play', variant: 'primary' },
  retry: { icon: 'refresh', variant: 'primary' },
  pause: { icon: 'pause' },
  allowMobileData: { icon: 'cellular' },
  redownload: { icon: 'refresh' },
  remove: { icon: 'trash-outline' },
};

/**
 * The state of one optional download. `progress` runs from 0 to 1, and `notice` holds the props of
 * a `Notice`. An action is `{ name, label, accessibilityLabel, onPress }`, where `name` is a key of
 * `ACTION_APPEARANCES`.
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
}) {
  return (
    <Card>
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
          {actions.map(({ name, accessibilityLabel, ...buttonProps }) => (
            <Button
              key={name}
              variant="secondary"
              aria-label={accessibilityLabel}
              style={styles.action}
              {...ACTION_APPEARANCES[name]}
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
