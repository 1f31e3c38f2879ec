export interface InspectOptions {
  units?: 'metric' | 'imperial';
}

/** Gives one result for each race or file. A refusal is `{ error }`, with the message that the user would see. */
export type Inspector = (file: string, options: InspectOptions) => Promise<object[]>;
