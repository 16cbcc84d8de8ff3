import { useEffect } from 'react';

import { useServices } from '../services/useServices';

/** Asks before the first call rings, because a locked phone cannot show the prompt. Mount it once. */
export function useMicrophonePermissionRequest(): void {
  const { callMedia } = useServices();

  useEffect(() => {
    callMedia.requestMicrophone();
  }, [callMedia]);
}
