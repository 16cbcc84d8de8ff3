import { ConversationScreen } from '../screens/messaging/ConversationScreen';
import { NewTextScreen } from '../screens/messaging/NewTextScreen';
import { PhotoViewerScreen } from '../screens/messaging/PhotoViewerScreen';
import { SavedRepliesScreen } from '../screens/messaging/SavedRepliesScreen';
import { SavedReplyFormScreen } from '../screens/messaging/SavedReplyFormScreen';

export const messagingScreens = {
  Conversation: ConversationScreen,
  NewText: { screen: NewTextScreen, options: { animation: 'slide_from_bottom' } },
  PhotoViewer: { screen: PhotoViewerScreen, options: { animation: 'fade', gestureEnabled: false } },
  SavedReplies: SavedRepliesScreen,
  SavedReplyForm: { screen: SavedReplyFormScreen, options: { animation: 'slide_from_bottom' } },
} as const;
