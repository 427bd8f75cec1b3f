import { OperatorError } from '../OperatorError.js';

/** Input that an importer refuses. The message has one line per problem. */
export class ImportError extends OperatorError {
  /** Each problem is { fileName, rowNumber?, column?, cause }. */
  constructor(problems) {
    super(problems.map(formatProblem).join('\n'));
  }
}

function formatProblem({ fileName, rowNumber, column, cause }) {
  const location = [fileName, rowNumber && `row ${rowNumber}`, column && `column ${column}`];
  return `${location.filter(Boolean).join(', ')}: ${cause}`;
}

/** `row.source` is the { fileName, rowNumber } that the row was read from. */
export function createProblem(row, column, cause) {
  return { ...row.source, column, cause };
}

export function assertNoProblems(problems) {
  if (problems.length > 0) throw new ImportError(problems);
}
