// Fields bound to react-hook-form and zod.
export { FormClock } from './FormClock';
export { FormChoice, FormDateTime, FormDay } from './PickedFields';
export { FormDuration, FormMeasure, FormNumber, FormText } from './TypedFields';
export { getChangedValues, useSchemaForm } from './useSchemaForm';
