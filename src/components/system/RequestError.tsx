import { getErrorText } from '../../api/errorTexts';
import { FieldError } from '../ui';

/** The text of a failed request, beside the control that repeats it. Renders nothing for null. */
export function RequestError({ error }: { error: Error | null }) {
  return error && <FieldError message={getErrorText(error)} />;
}
