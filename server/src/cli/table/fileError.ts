/** A problem with a file or a cell that the operator can correct. */
export class FileError extends Error {}

export interface RowIssue {
  /** `line 12` in a table, or `record 12` in JSON. */
  location: string;
  message: string;
}
