import { useAnswer } from './useAnswer';

/** What the operator has set: the oldest version allowed, and their addresses. */
export const useAppStatus = () => useAnswer('app.status', {}, { keep: true });
