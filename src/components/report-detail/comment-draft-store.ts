import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import type { Comment } from '@/api/comments';
import { subscribeToSignOut, useSessionStore } from '@/stores/session-store';

interface CommentDraft {
  /** Changes with the content, so only a retry of the same comment repeats it. */
  id?: string;
  text: string;
  parent: Comment | null;
}

const EMPTY_DRAFT: CommentDraft = { text: '', parent: null };

/** By report id. A draft outlives its screen, so leaving the screen loses no text. */
const useCommentDraftStore = create<Partial<Record<string, CommentDraft>>>(() => ({}));

function clearDrafts(): void {
  useCommentDraftStore.setState({}, true);
}

subscribeToSignOut(clearDrafts);

// Drafts survive a 401, but only for the account that wrote them.
let rejectedUserId: string | undefined;
useSessionStore.subscribe(({ session, isRejected }, previous) => {
  if (isRejected && previous.session !== null) {
    rejectedUserId = previous.session.userId;
  } else if (session !== null && rejectedUserId !== undefined) {
    if (session.userId !== rejectedUserId) {
      clearDrafts();
    }
    rejectedUserId = undefined;
  }
});

export function useCommentDraft(reportId: string): CommentDraft {
  return useCommentDraftStore((drafts) => drafts[reportId] ?? EMPTY_DRAFT);
}

export function updateCommentDraft(reportId: string, changes: Partial<CommentDraft>): void {
  useCommentDraftStore.setState((drafts) => ({
    [reportId]: { ...EMPTY_DRAFT, ...drafts[reportId], ...changes, id: randomUUID() },
  }));
}

/** Keeps a draft that the rider changed while `sentId` was on its way. */
export function clearSentDraft(reportId: string, sentId: string): void {
  if (useCommentDraftStore.getState()[reportId]?.id === sentId) {
    useCommentDraftStore.setState({ [reportId]: EMPTY_DRAFT });
  }
}
