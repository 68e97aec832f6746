import { useMutation } from '@tanstack/react-query';

import { useSettled } from '../../hooks/useSettled';
import { haptics } from '../../services/haptics';
import { useOnline } from '../../stores/connection';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { OfflineHint } from '../common/OfflineHint';

/** A yes-or-no step of an action. Yes sends it, with `reason` if the action needs one. */
export function QuestionSheet({ actions, reason, disabled, children, ...sheet }) {
  const online = useOnline();
  const settled = useSettled('open', 'opening');
  const answer = useMutation({ mutationFn: () => actions.confirm(reason), onError: haptics.error });
  return (
    <ConfirmSheet
      busy={answer.isPending}
      error={answer.error}
      disabled={disabled || !online || !settled}
      onConfirm={answer.mutate}
      onClose={actions.dismiss}
      {...sheet}
    >
      {children}
      <OfflineHint />
    </ConfirmSheet>
  );
}
