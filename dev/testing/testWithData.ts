import { test } from '@jest/globals';
import { runsWithData } from './referenceData';

/** A test that is skipped where the reference data is absent. Read the data inside its body. */
export const testWithData = runsWithData ? test : test.skip;
