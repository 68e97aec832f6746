import { isBlank } from '@childcare/rules/typed';
import { useTranslation } from 'react-i18next';

import { queueMessage } from '../services/chat/outbox';
import { keepDraft, useDraftsStore } from '../stores/drafts';
import { showToast } from '../stores/toast';

const NO_DRAFT = { text: '' };

/** What is being written to one parent. It is still there after another screen, or a restart. */
export function useComposer(conversationId) {
  const { t } = useTranslation();
  const draftIn = (state) => state.drafts[conversationId] ?? NO_DRAFT;
  const latest = () => draftIn(useDraftsStore.getState());
  const change = (fields) => keepDraft(conversationId, { ...latest(), ...fields });
  const hasContent = ({ text, photo }) => !isBlank(text) || Boolean(photo);
  const draft = useDraftsStore(draftIn);

  function send() {
    const sent = latest();
    if (!hasContent(sent)) return;
    keepDraft(conversationId);
    queueMessage(conversationId, { ...sent, text: sent.text.trim() }).catch(() => {
      change({ ...sent, text: sent.text + latest().text });
      showToast(t('chat.notQueued'), 'error');
    });
  }

  return { ...draft, canSend: hasContent(draft), change, send };
}
