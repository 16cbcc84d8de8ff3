import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useUpdateNumberFlags } from '../../contacts/useUpdateNumberFlags';
import { formatPhoneNumber, isFullNumber } from '../../lib/phone';
import type { Thread } from '../../messaging/models';
import {
  COMPACT_FONT_SCALE,
  createThemedStyles,
  sizes,
  spacing,
  useIsLargeText,
} from '../../theme';
import { usePlaceCall } from '../calling/usePlaceCall';
import { ContactAvatar } from '../contacts/ContactAvatar';
import { ContactTitle } from '../contacts/ContactTitle';
import { ConnectionBanner } from '../system/ConnectionBanner';
import { showRequestError } from '../system/showRequestError';
import { Button, Icon, IconButton, NavBar, PressableScale, Text } from '../ui';
import { useBlockThread } from './useBlockThread';

export const OFFLINE_TEXTS_MESSAGE = 'Texts will send when you’re back online.';

interface ConversationHeaderProps {
  remoteNumber: string;
  thread: Thread | undefined;
}

export function ConversationHeader({ remoteNumber, thread }: ConversationHeaderProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const placeCall = usePlaceCall();
  const contact = thread?.contact;
  // A short code or a sender name can be neither called nor saved.
  const isDialable = isFullNumber(remoteNumber);

  function openContact() {
    if (contact) {
      navigation.navigate('ContactSheet', { contactId: contact.id });
    } else {
      navigation.navigate('ContactForm', { phone: remoteNumber });
    }
  }

  return (
    <>
      <NavBar
        hasDivider
        trailing={
          isDialable && (
            <IconButton
              variant="soft"
              icon="call"
              label="Call"
              size={40}
              iconSize={20}
              onPress={() => placeCall(remoteNumber, contact)}
            />
          )
        }
      >
        <PressableScale
          accessibilityHint={contact ? 'Opens the contact' : 'Adds a contact'}
          disabled={!thread || !isDialable}
          onPress={openContact}
          style={styles.title}
        >
          <ContactAvatar contact={contact} size={40} />
          <View style={styles.titleText}>
            <ContactTitle
              variant="headline"
              contact={contact}
              remoteNumber={remoteNumber}
              hasLabelDots={false}
            />
            {thread && isDialable && <Subtitle thread={thread} />}
          </View>
        </PressableScale>
      </NavBar>
      {thread?.blocked && <BlockedBar remoteNumber={remoteNumber} />}
      {thread && !thread.blocked && !contact && (
        <UnknownNumberBar thread={thread} onAddContact={isDialable ? openContact : undefined} />
      )}
      <ConnectionBanner offlineMessage={OFFLINE_TEXTS_MESSAGE} style={styles.banner} />
    </>
  );
}

function Subtitle({ thread: { contact, remoteNumber } }: { thread: Thread }) {
  const styles = useStyles();
  const contactText = contact?.name ? formatPhoneNumber(remoteNumber) : 'Contact';
  return (
    <View style={styles.subtitle}>
      <Text
        variant="footnote"
        color="textMuted"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.titleText}
      >
        {contact ? contactText : 'Unknown number'}
      </Text>
      <Icon name="chevron-forward" size={12} color="textMuted" />
    </View>
  );
}

function UnknownNumberBar({ thread, onAddContact }: { thread: Thread; onAddContact?: () => void }) {
  const blockThread = useBlockThread();
  return (
    <ActionBar text="Not in contacts">
      {onAddContact && (
        <Button size="small" icon="person-add" label="Add contact" onPress={onAddContact} />
      )}
      <Button
        variant="dangerSoft"
        size="small"
        icon="ban"
        label="Block"
        onPress={() => blockThread(thread)}
      />
    </ActionBar>
  );
}

function BlockedBar({ remoteNumber }: { remoteNumber: string }) {
  const updating = useUpdateNumberFlags({ onError: showRequestError });
  return (
    <ActionBar text="Blocked. Their texts stay out of Messages.">
      <Button
        size="small"
        label="Unblock"
        isLoading={updating.isPending}
        onPress={() => updating.mutate({ remoteNumber, blocked: false })}
      />
    </ActionBar>
  );
}

function ActionBar({ text, children }: PropsWithChildren<{ text: string }>) {
  const isLargeText = useIsLargeText();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Text
        variant="footnote"
        color="textSecondary"
        style={isLargeText ? styles.stackedBarText : styles.barText}
      >
        {text}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touchTarget,
    paddingRight: spacing.sm,
  },
  titleText: { flexShrink: 1 },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    backgroundColor: colors.fill,
  },
  barText: { flexGrow: 1, flexBasis: 56 },
  stackedBarText: { flexBasis: '100%' },
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
}));
