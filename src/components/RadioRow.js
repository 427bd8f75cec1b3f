import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** One option of a list whose container has the role "radiogroup". */
export function RadioRow({ isSelected, trailing = null, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      leading={
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'primary' : 'onSurfaceVariant'}
        />
      }
      trailing={trailing}
      {...rowProps}
    />
  );
}
