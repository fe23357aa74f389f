import { spacing } from '../theme/tokens.js';
import { createThemedStyles } from '../theme/useTheme.js';
import { FontScaleLimit } from './FontScaleLimit.js';
import { ToastObstacle } from './ToastObstacle.js';

/** A screen's main actions, which stay fixed below its scrolling content. */
export function Footer({ children }) {
  const styles = useStyles();
  return (
    <ToastObstacle style={styles.footer}>
      <FontScaleLimit maxScale={1.5}>{children}</FontScaleLimit>
    </ToastObstacle>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
