import { useMutation, useQueryClient } from '@tanstack/react-query';

import { getAppConfigQueryOptions } from '../../account/useAppConfig';
import { useApi } from '../../api/useApi';
import { useServices } from '../../services/useServices';
import { showRequestError } from '../system/showRequestError';

type LegalPage = 'termsUrl' | 'privacyUrl';

/** Returns a function that opens the operator's terms or privacy policy. */
export function useOpenLegalPage(): (page: LegalPage) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { system } = useServices();
  return useMutation({
    async mutationFn(page: LegalPage) {
      const config = await queryClient.ensureQueryData(getAppConfigQueryOptions(api));
      await system.openUrl(config[page]);
    },
    onError: showRequestError,
  }).mutate;
}
