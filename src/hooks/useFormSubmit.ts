import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { ApiError } from '../api/ApiError';
import { getErrorMessage } from '../api/getErrorMessage';
import { useAction } from './useAction';

/** Maps an API error code, or the request field of an invalid value, to a form field. */
type ErrorFields<Values extends FieldValues> = Partial<
  Record<
    ApiError['code'] | 'code' | 'email' | 'display_name' | 'name',
    FieldPath<Values>
  >
>;

/** Returns a submit handler that reports a failure on its field, or else as the `root` error. */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  onSubmit: (values: Values) => Promise<void>,
  errorFields: ErrorFields<Values> = {},
): () => Promise<void> {
  const submitForm = form.handleSubmit(async values => {
    try {
      await onSubmit(values);
    } catch (error) {
      const match = Object.entries(errorFields).find(
        ([key]) =>
          error instanceof ApiError &&
          (key === error.code || key === error.field),
      );
      form.setError(
        match?.[1] ?? 'root',
        { message: getErrorMessage(error) },
        { shouldFocus: true },
      );
    }
  });

  return useAction(() => submitForm()).runAction;
}
