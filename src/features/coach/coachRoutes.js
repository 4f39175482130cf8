import { ConversationScreen } from './ConversationScreen.js';

export const coachRoutes = { Conversation: ConversationScreen };
