export { ChoiceField, CityField, SwitchField } from './ChoiceFields';
export { FieldFrame } from './FieldFrame';
export { submitForm, useSchemaForm, type SchemaForm } from './form';
export { FormProblem } from './FormProblem';
export { FormScreen } from './FormScreen';
export { AmountField, CodeField, PasswordField, TypedField } from './TypedFields';
export { useLeaveGuard } from './useLeaveGuard';
