import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { ImportResult } from '../../components/contacts/import/ImportResult';
import { PhoneImport } from '../../components/contacts/import/PhoneImport';
import { SquareImport } from '../../components/contacts/import/SquareImport';
import type { ImportSource } from '../../contacts/import/importEntries';
import { useIsSquareAvailable, type ImportSummary } from '../../contacts/import/useImportContacts';
import { playHaptic } from '../../lib/haptics';

export function ImportContactsScreen({ route }: StaticScreenProps<{ source?: ImportSource }>) {
  const [source, setSource] = useState(route.params.source ?? 'device');
  const [summary, setSummary] = useState<ImportSummary>();
  const isSquareAvailable = useIsSquareAvailable();

  function showResult(result: ImportSummary) {
    playHaptic('success');
    setSummary(result);
  }

  if (summary) {
    return <ImportResult summary={summary} />;
  }
  if (source === 'square') {
    const phoneAction = { label: 'Import from phone instead', onPress: () => setSource('device') };
    return <SquareImport onImported={showResult} otherSourceAction={phoneAction} />;
  }
  const squareAction = { label: 'Import from Square instead', onPress: () => setSource('square') };
  return (
    <PhoneImport
      onImported={showResult}
      otherSourceAction={isSquareAvailable ? squareAction : undefined}
    />
  );
}
