import { usePreventRemove } from '@react-navigation/native';
import { useFeedback } from '../../context/FeedbackContext';
import { useNav } from '../../hooks/useNav';
import { useUnloadWarning } from '../../hooks/useUnloadWarning';
import { discardQuestion } from './discard-question';

/** While there is unsaved work, asks before Back, a reload or a closing tab takes the screen away. */
export function useLeaveGuard(unsaved: boolean, onDiscard?: () => void): void {
  const nav = useNav();
  const { confirm } = useFeedback();
  useUnloadWarning(unsaved);
  usePreventRemove(unsaved, ({ data }) => {
    void confirm(discardQuestion()).then((discard) => {
      if (!discard) return;
      onDiscard?.();
      nav.dispatch(data.action);
    });
  });
}
