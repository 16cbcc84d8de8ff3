import { useMutation } from '@tanstack/react-query';
import moment from 'moment';

import { getData } from '../api/client';
import { useApi } from '../api/useApi';
import { useServices } from '../services/useServices';

export type ExportKind = 'contacts' | 'messages' | 'calls';

/** Downloads one kind of record as a CSV file and opens the share sheet with it. */
export function useExportRecords(kind: ExportKind) {
  const api = useApi();
  const { files } = useServices();
  return useMutation({
    async mutationFn() {
      const content = await getData(
        api.GET('/export/{kind}', { params: { path: { kind } }, parseAs: 'arrayBuffer' }),
      );
      const name = `shopbell-${kind}-${moment().format('YYYY-MM-DD')}.csv`;
      await files.shareFile({ name, mimeType: 'text/csv', content });
    },
  });
}
