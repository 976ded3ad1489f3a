import { FREE_ACTIVE_CAPSULE_LIMIT } from './limits';

/** A refusal whose `message` is written for the user and shown unchanged. */
export class UserFacingError extends Error {}

/** The action needs more active capsules than the free tier allows. */
export class ActiveLimitError extends Error {
  constructor() {
    super(`Active capsule count would exceed ${FREE_ACTIVE_CAPSULE_LIMIT} while locked`);
  }
}
