export interface TableRow {
  location: string;
  cells: unknown[];
}

export interface Table {
  /** Set for a sheet of a workbook. */
  sheetName?: string;
  rows: TableRow[];
}
