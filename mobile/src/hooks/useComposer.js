import { isBlank } from '@childcare/rules/typed';
import { useTranslation } from 'react-i18next';

import { queueMessage } from '../services/chat/outbox';
import { keepDraft, useOutboxStore } from '../stores/outbox';
import { showToast } from '../stores/toast';

const NO_DRAFT = { text: '' };

/** What is being written to one parent. It is still there after a visit to another screen. */
export function useComposer(conversationId) {
  const { t } = useTranslation();
  const draftIn = (state) => state.drafts[conversationId] ?? NO_DRAFT;
  const latest = () => draftIn(useOutboxStore.getState());
  const change = (fields) => keepDraft(conversationId, { ...latest(), ...fields });
  const hasContent = ({ text, photo }) => !isBlank(text) || Boolean(photo);
  const draft = useOutboxStore(draftIn);

  function send() {
    const sent = latest();
    if (!hasContent(sent)) return;
    keepDraft(conversationId, undefined);
    queueMessage(conversationId, { ...sent, text: sent.text.trim() }).catch(() => {
      change({ ...sent, text: sent.text + latest().text });
      showToast(t('chat.notQueued'), 'error');
    });
  }

  return { ...draft, canSend: hasContent(draft), change, send };
}
