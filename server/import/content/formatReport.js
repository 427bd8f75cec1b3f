const CHANGE_TYPES = ['added', 'changed', 'removed', 'unchanged'];
const CHANGE_LABELS = { added: 'Added  ', changed: 'Changed', removed: 'Removed' };

/** Formats the result of importContent: a line per difference and warning, then the totals. */
export function formatReport({ resource, changes, warnings, isDryRun }) {
  const changeLines = changes
    .filter(({ type }) => type !== 'unchanged')
    .map(({ type, row, changedColumns }) => {
      const line = `${CHANGE_LABELS[type]} ${resource.describeRow(row)}`;
      return changedColumns ? `${line}: ${changedColumns.join(', ')}` : line;
    });
  const totals = CHANGE_TYPES.map(
    (type) => `${changes.filter((change) => change.type === type).length} ${type}`
  );
  const outcome = isDryRun ? 'Dry run, nothing published' : `Published ${resource.name}`;
  return [
    ...changeLines,
    ...warnings.map((warning) => `Warning: ${warning}`),
    `${outcome}: ${totals.join(', ')}.`,
  ].join('\n');
}
