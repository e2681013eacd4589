import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { requestSync } from '@/account/syncRequests';
import { FailedItemRow } from '@/components/account/FailedItemRow';
import { Button, Notice, Section, showToast, TextField } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import {
  MAX_FEEDBACK_LENGTH,
  queueFeedbackDraft,
  removeQueuedFeedback,
  setFeedbackDraft,
  setFeedbackError,
  useFeedbackStore,
} from '@/store/feedbackStore';
import { useConnectionStore } from '@/store/sessionStore';
import { countCharacters } from '@/utils/text';

function UnsentFeedback(): ReactNode {
  const { t } = useTranslation('settings');
  const queue = useFeedbackStore((state) => state.queue);
  const isOffline = useConnectionStore(({ failureCount }) => failureCount > 0);
  const failedItems = queue.flatMap(({ id, text, errorCode }) => {
    if (errorCode === null) return [];
    const requeue = () => setFeedbackError(id, null);
    return { key: id, name: text, errorCode, requeue, discard: () => removeQueuedFeedback(id) };
  });
  const waitingCount = queue.length - failedItems.length;
  return (
    <>
      {isOffline && waitingCount > 0 && (
        <Notice icon={CloudOff} message={t('feedback.waiting', { count: waitingCount })} />
      )}
      {failedItems.length > 0 && (
        <Section>
          {failedItems.map((item) => (
            <FailedItemRow key={item.key} item={item} />
          ))}
        </Section>
      )}
    </>
  );
}

interface FeedbackFormProps {
  onSubmitted?: () => void;
}

/** The draft and the submitted feedback survive a restart; sending waits for a connection. */
export function FeedbackForm({ onSubmitted }: FeedbackFormProps): ReactNode {
  const { t } = useTranslation('settings');
  const { formatNumber } = useFormatters();
  const draft = useFeedbackStore((state) => state.draft);
  const length = countCharacters(draft.trim());
  const isTooLong = length > MAX_FEEDBACK_LENGTH;

  function submitForm(): void {
    queueFeedbackDraft();
    requestSync();
    showToast(t('feedback.thanks'));
    onSubmitted?.();
  }

  return (
    <View className="gap-4">
      <TextField
        label={t('feedback.label')}
        placeholder={t('feedback.placeholder')}
        multiline
        value={draft}
        onChangeText={setFeedbackDraft}
        hint={`${formatNumber(length)} / ${formatNumber(MAX_FEEDBACK_LENGTH)}`}
        error={
          isTooLong ? t('feedback.tooLong', { count: length - MAX_FEEDBACK_LENGTH }) : undefined
        }
      />
      <Button
        label={t('feedback.send')}
        disabled={length === 0 || isTooLong}
        onPress={submitForm}
      />
      <UnsentFeedback />
    </View>
  );
}
