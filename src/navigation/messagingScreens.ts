import { ConversationScreen } from '../screens/messaging/ConversationScreen';
import { NewTextScreen } from '../screens/messaging/NewTextScreen';
import { PhotoViewerScreen } from '../screens/messaging/PhotoViewerScreen';
import { SavedRepliesScreen } from '../screens/messaging/SavedRepliesScreen';
import { SavedReplyFormScreen } from '../screens/messaging/SavedReplyFormScreen';
import { getModalOptions } from './transitions';

export const messagingScreens = {
  Conversation: ConversationScreen,
  NewText: { screen: NewTextScreen, options: getModalOptions },
  PhotoViewer: { screen: PhotoViewerScreen, options: { animation: 'fade', gestureEnabled: false } },
  SavedReplies: SavedRepliesScreen,
  SavedReplyForm: { screen: SavedReplyFormScreen, options: getModalOptions },
} as const;
