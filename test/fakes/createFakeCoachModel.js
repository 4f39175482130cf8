import { chooseFakePlanDrills } from './chooseFakePlanDrills.js';
import { streamFakeCoachReply } from './streamFakeCoachReply.js';

/** A rule-based fake of the model interface (functions/ai/createChatCompletionsModel.js). */
export function createFakeCoachModel() {
  return { streamCoachReply: streamFakeCoachReply, choosePlanDrills: chooseFakePlanDrills };
}
