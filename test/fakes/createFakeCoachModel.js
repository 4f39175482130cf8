import { chooseFakePlanDrills } from './chooseFakePlanDrills.js';
import { streamFakeCoachReply } from './streamFakeCoachReply.js';
import { writeFakePepTalk } from './writeFakePepTalk.js';

/** A rule-based fake of the model interface (functions/ai/createChatCompletionsModel.js). */
export function createFakeCoachModel() {
  return {
    streamCoachReply: streamFakeCoachReply,
    choosePlanDrills: chooseFakePlanDrills,
    writePepTalk: writeFakePepTalk,
  };
}
