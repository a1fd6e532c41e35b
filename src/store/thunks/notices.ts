import { messageFor } from '../../types/refusal';
import { noticeShown } from '../slices/noticeSlice';

/** Shows a refusal's own message, or `otherwise` for any other failure. */
export const problemShown = (error: unknown, otherwise: string) =>
  noticeShown({ text: messageFor(error, otherwise), isProblem: true });
