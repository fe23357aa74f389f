import { Icon } from '../../shared/components/Icon.js';
import { IconTile } from '../../shared/components/IconTile.js';
import { ListRow } from '../../shared/components/ListRow.js';
import { Spinner } from '../../shared/components/Spinner.js';

/** A row that fetches something when pressed, and announces the result in its subtitle. */
export function RefreshRow({ icon, hue, isRefreshing, ...rowProps }) {
  return (
    <ListRow
      aria-live="polite"
      aria-busy={isRefreshing}
      leading={<IconTile icon={icon} hue={hue} />}
      trailing={isRefreshing ? <Spinner /> : <Icon name="refresh" color="accentText" />}
      {...rowProps}
    />
  );
}
