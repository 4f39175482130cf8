import { ConversationListScreen } from './ConversationListScreen.js';
import { ConversationScreen } from './ConversationScreen.js';

export const coachRoutes = {
  Conversation: () => ConversationScreen,
  ConversationList: () => ConversationListScreen,
};
