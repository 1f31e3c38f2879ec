export interface InspectOptions {
  units?: 'metric' | 'imperial';
  /** The worksheet to read in a workbook. */
  sheet?: string;
}

/** Gives one result for each race or file. A rejection is `{ error }`, with the message that the user would see. */
export type Inspector = (file: string, options: InspectOptions) => Promise<object[]>;

/** A kind reads either each file separately or all files as one input. */
export type InspectorModule =
  { inspect: Inspector } | { inspectAll(files: string[], options: InspectOptions): Promise<object> };
