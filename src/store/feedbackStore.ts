import uuid from 'react-native-uuid';

import { createPersistedStore } from './createPersistedStore';

export const MAX_FEEDBACK_LENGTH = 1000;

export interface QueuedFeedback {
  id: string;
  text: string;
  /** Set when the server rejected the feedback. */
  errorCode: string | null;
}

export const useFeedbackStore = createPersistedStore<{ draft: string; queue: QueuedFeedback[] }>({
  name: 'feedback',
  version: 1,
  initialState: { draft: '', queue: [] },
});

export function setFeedbackDraft(draft: string): void {
  useFeedbackStore.setState({ draft });
}

export function queueFeedbackDraft(): void {
  useFeedbackStore.setState(({ draft, queue }) => ({
    draft: '',
    queue: [...queue, { id: uuid.v4(), text: draft.trim(), errorCode: null }],
  }));
}

export function removeQueuedFeedback(id: string): void {
  useFeedbackStore.setState(({ queue }) => ({ queue: queue.filter((item) => item.id !== id) }));
}

/** Marks the feedback as failed, or queues it again when `errorCode` is null. */
export function setFeedbackError(id: string, errorCode: string | null): void {
  useFeedbackStore.setState(({ queue }) => ({
    queue: queue.map((item) => (item.id === id ? { ...item, errorCode } : item)),
  }));
}
