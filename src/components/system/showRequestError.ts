import { getErrorText } from '../../api/errorTexts';
import { showErrorToast } from '../ui';

/** The `onError` of a mutation whose control has no room for an error text. */
export function showRequestError(error: unknown): void {
  showErrorToast(getErrorText(error));
}
