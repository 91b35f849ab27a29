import { OperatorError } from '../../common/operator-error.js';

/** The refusal of a feed. Its message names the cause. */
export class GtfsError extends OperatorError {
  override name = 'GtfsError';
}
