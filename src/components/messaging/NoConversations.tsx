import { useNavigation } from '@react-navigation/native';

import { useBusinessNumber } from '../../account/useAccount';
import { useOutboundGuard } from '../../account/useOutboundGuard';
import { useShareNumber } from '../../account/useShareNumber';
import { Button, ButtonRow, EmptyState, MessagesIllustration } from '../ui';
import { BusinessNumberText } from './BusinessNumberText';

export function NoConversations({ onNewText }: { onNewText: () => void }) {
  const navigation = useNavigation();
  const guardOutbound = useOutboundGuard();
  const businessNumber = useBusinessNumber();
  const shareNumber = useShareNumber();

  return (
    <EmptyState
      illustration={<MessagesIllustration />}
      title="No conversations yet"
      message={
        <>
          Texts to <BusinessNumberText /> land here, apart from your personal messages.
        </>
      }
    >
      <ButtonRow>
        <Button
          variant="soft"
          icon="keypad"
          label="Dial"
          onPress={() => guardOutbound(() => navigation.navigate('Dialer'))}
        />
        <Button icon="create-outline" label="New text" onPress={onNewText} />
      </ButtonRow>
      {businessNumber && (
        <Button
          variant="text"
          label="Share my number"
          onPress={() => shareNumber(businessNumber.e164)}
        />
      )}
    </EmptyState>
  );
}
