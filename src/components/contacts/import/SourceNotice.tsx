import type { ReactNode } from 'react';

import { spacing } from '../../../theme';
import { Button, Screen, type Action, type ButtonProps } from '../../ui';

interface SourceNoticeProps {
  header: ReactNode;
  primaryAction: ButtonProps;
  otherSourceAction: Action | undefined;
  children: ReactNode;
}

/** The screen of a source that has no checklist to show, with its next step and the other source. */
export function SourceNotice({
  header,
  primaryAction,
  otherSourceAction,
  children,
}: SourceNoticeProps) {
  return (
    <Screen
      header={header}
      margin={spacing.xl}
      footer={
        <>
          <Button {...primaryAction} />
          {otherSourceAction && <Button variant="text" {...otherSourceAction} />}
        </>
      }
    >
      {children}
    </Screen>
  );
}
