import { useState } from 'react';

import { getErrorCodeText } from '../../../api/errorTexts';
import { MAX_LABEL_COUNT } from '../../../contacts/labelForm';
import type { Label } from '../../../contacts/types';
import { useLabels } from '../../../contacts/useLabels';
import { showErrorToast } from '../../ui';

/** The state of a LabelEditorSheet. At the label limit, `createLabel` says so instead of opening it. */
export function useLabelEditor() {
  const { data: labels = [] } = useLabels();
  const [editor, setEditor] = useState<{ label?: Label } | null>(null);

  function createLabel() {
    if (labels.length < MAX_LABEL_COUNT) {
      setEditor({});
    } else {
      showErrorToast(getErrorCodeText('label_limit_reached'));
    }
  }

  return {
    createLabel,
    editLabel: (label: Label) => setEditor({ label }),
    sheetProps: {
      isVisible: editor !== null,
      label: editor?.label,
      onClose: () => setEditor(null),
    },
  };
}
