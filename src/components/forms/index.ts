// Fields bound to react-hook-form and zod.
export { FormChoice, FormDateTime, FormDay } from './PickedFields';
export { FormClock, FormDuration, FormMeasure, FormNumber, FormText } from './TypedFields';
export { changedValues, useSchemaForm } from './useSchemaForm';
