import { useState } from 'react';

import { MAX_IMPORT_COUNT } from '../../../contacts/import/checklist';
import type { ImportEntry, ImportSource } from '../../../contacts/import/importEntries';
import { useImportContacts, type ImportSummary } from '../../../contacts/import/useImportContacts';
import { useExistingLabelIds } from '../../../contacts/useLabels';
import { formatCount } from '../../../lib/formatCount';
import { RequestError } from '../../system/RequestError';
import { Button, Text } from '../../ui';
import { ImportLabels } from './ImportLabels';
import { ImportStatus } from './ImportStatus';

interface ImportFooterProps {
  source: ImportSource;
  entries: ImportEntry[];
  /** The number of `entries` that have a usable number. */
  importCount: number;
  onImported: (summary: ImportSummary) => void;
}

export function ImportFooter({ source, entries, importCount, onImported }: ImportFooterProps) {
  const [chosenLabelIds, setChosenLabelIds] = useState<string[]>([]);
  const labelIds = useExistingLabelIds(chosenLabelIds);
  const { mutate, isPending, error } = useImportContacts();
  const countText = formatCount(importCount, 'contact');
  const importLabel = importCount > 0 ? `Import ${countText}` : 'Select contacts to import';

  return (
    <>
      {isPending ? (
        <ImportStatus text={`Importing ${countText}…`} />
      ) : (
        <ImportLabels labelIds={labelIds} onChange={setChosenLabelIds} />
      )}
      {importCount >= MAX_IMPORT_COUNT && (
        <Text variant="footnote" color="textMuted">
          One import takes up to {formatCount(MAX_IMPORT_COUNT, 'contact')}. Import again for more.
        </Text>
      )}
      <RequestError error={error} />
      <Button
        label={error ? 'Retry' : importLabel}
        icon={error ? 'refresh' : undefined}
        isLoading={isPending}
        isDisabled={importCount === 0 || importCount > MAX_IMPORT_COUNT}
        onPress={() => mutate({ source, entries, labelIds }, { onSuccess: onImported })}
      />
    </>
  );
}
